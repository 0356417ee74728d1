import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import GroupedList from '../../components/lists/GroupedList';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { SPACING } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useCompany } from '../../hooks/useCompany';
import { selectUnsentEntries } from '../../store/outboxSelectors';
import { synchronizeRecords } from '../../sync/synchronizeRecords';
import { hideToast } from '../../utils/toast';
import EntryRow from './EntryRow';
import { selectSyncSections } from './syncSections';
import UnreadableValueRow from './UnreadableValueRow';
import UpdateScreen from './UpdateScreen';
import UploadsRow from './UploadsRow';

function renderRow({ entries, uploads, unreadableValue }) {
  if (entries) {
    return <EntryRow entries={entries} />;
  }
  return uploads ? <UploadsRow uploads={uploads} /> : <UnreadableValueRow value={unreadableValue} />;
}

function ListHeader() {
  const openOverlay = useOverlay();
  const { isOffline, isUpdateRequired, hasSyncFailed, hasCacheSaveFailed } = useSelector((state) => state.connection);
  return (
    <View style={(isOffline || isUpdateRequired || hasSyncFailed || hasCacheSaveFailed) && styles.header}>
      {isOffline && (
        <Notice tone="dark" icon="cloud-off-outline">
          You’re offline. Keep working: changes are saved on this phone and sync when you’re connected.
        </Notice>
      )}
      {!isOffline && isUpdateRequired && (
        <Notice icon="cellphone-arrow-down" action={{ label: 'Update', onPress: () => openOverlay(UpdateScreen) }}>
          Changes are saved on this phone, and sync once you update Hoistbook.
        </Notice>
      )}
      {!isOffline && !isUpdateRequired && hasSyncFailed && (
        <Notice icon="sync-alert">
          Syncing isn’t working right now. Changes are saved on this phone, and Hoistbook keeps trying.
        </Notice>
      )}
      {hasCacheSaveFailed && (
        <Notice icon="database-alert-outline">This phone is out of space. Free some up to keep working.</Notice>
      )}
    </View>
  );
}

export default function SyncScreen() {
  const dispatch = useDispatch();
  const company = useCompany();
  const sections = useSelector(selectSyncSections);
  const waitingEntries = useSelector(selectUnsentEntries);
  const [handleSync, isSyncing] = useAction(async () => {
    const { error } = await dispatch(synchronizeRecords());
    if (error) {
      throw error;
    }
  });
  // The rejection toast would cover its entry's row.
  useFocusEffect(hideToast);

  return (
    <Screen
      title="Sync"
      subtitle={company.name}
      footer={
        <Button variant="secondary" icon="sync" isLoading={isSyncing} onPress={handleSync}>
          {waitingEntries.length > 0 ? 'Retry now' : 'Sync now'}
        </Button>
      }
    >
      <GroupedList
        header={<ListHeader />}
        sections={sections}
        renderRow={renderRow}
        initialNumToRender={6}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            title="Nothing is waiting"
            message="Every change from this phone has reached your shop."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.md },
});
