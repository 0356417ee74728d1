import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectHasUnsyncedCreate } from '../store/outboxSelectors';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a detail screen whose record `recordId` is not available. `title` is the record's type, such as "Order". */
export default function MissingRecordScreen({ title, recordId }) {
  const navigation = useNavigation();
  const isUnsynced = useSelector((state) => selectHasUnsyncedCreate(state, recordId));
  return (
    <Screen title={title}>
      {isUnsynced ? (
        <EmptyState
          icon="sync-alert"
          title={`This ${title.toLowerCase()} didn’t sync`}
          message="What you entered is still on this phone, and needs a quick fix."
          action={{ label: 'Review changes', onPress: () => navigation.navigate('Sync') }}
        />
      ) : (
        <EmptyState
          icon="file-hidden"
          title={`This ${title.toLowerCase()} isn’t available`}
          message="It was deleted, or you no longer have access to it."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
