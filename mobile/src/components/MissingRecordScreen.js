import { useNavigation } from '@react-navigation/native';

import EmptyState from './EmptyState';
import Screen from './Screen';

/** Replaces a detail screen whose record has left the cache. `title` is the record's type, such as "Order". */
export default function MissingRecordScreen({ title }) {
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="file-hidden"
        title={`This ${title.toLowerCase()} isn’t available`}
        message="It was deleted, or you no longer have access to it."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
