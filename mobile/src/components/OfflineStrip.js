import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING, TONES, TOUCH_SIZE } from '../constants/theme';
import { useIsSyncDelayed } from '../hooks/useIsSyncDelayed';
import { selectFailedUploads, selectUploads } from '../store/mediaSelectors';
import { selectRejectedEntries, selectUnsentEntries, selectUnreadableValues } from '../store/outboxSelectors';
import { selectCompanyId } from '../store/sessionSelectors';
import { formatCount } from '../utils/numberFormat';
import { joinDetails } from '../utils/textFormat';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

/** Returns `{ tone, icon, text }` for the most urgent state, or null when there is nothing to report. */
function describeSyncState({ rejectedCount, waitingCount, isDelayed, ...connection }) {
  const { isOffline, isUpdateRequired, hasSyncFailed, hasCacheSaveFailed } = connection;
  const waitingText = waitingCount > 0 && `${formatCount(waitingCount, 'change')} saved on this phone`;
  if (isUpdateRequired) {
    return { tone: 'warning', icon: 'cellphone-arrow-down', text: joinDetails('Update to sync', waitingText) };
  }
  if (rejectedCount > 0) {
    const rejectedText = `${formatCount(rejectedCount, 'change')} didn’t sync`;
    const text = joinDetails(isOffline && 'Offline', rejectedText, isDelayed && `${waitingCount} waiting`);
    return { tone: 'warning', icon: 'alert-circle-outline', text };
  }
  if (isOffline) {
    return { tone: 'dark', icon: 'cloud-off-outline', text: joinDetails('Offline', waitingText) };
  }
  if (hasCacheSaveFailed) {
    return { tone: 'warning', icon: 'database-alert-outline', text: 'This phone is out of space' };
  }
  if (hasSyncFailed) {
    return { tone: 'dark', icon: 'sync-alert', text: joinDetails('Can’t sync right now', waitingText) };
  }
  return isDelayed ? { tone: 'dark', icon: 'sync', text: `Syncing ${formatCount(waitingCount, 'change')}…` } : null;
}

export default function OfflineStrip() {
  const navigation = useNavigation();
  const route = useRoute();
  const hasCompany = useSelector(selectCompanyId) !== null;
  const connection = useSelector((state) => state.connection);
  const rejectedCount = useSelector(
    (state) => selectRejectedEntries(state).length + selectUnreadableValues(state).length,
  );
  const waitingCount = useSelector((state) => selectUnsentEntries(state).length);
  const uploadCount = useSelector((state) => selectUploads(state).length);
  const failedUploadCount = useSelector((state) => selectFailedUploads(state).length);
  const isDelayed = useIsSyncDelayed(waitingCount > 0);
  const counts = {
    rejectedCount: rejectedCount + failedUploadCount,
    waitingCount: waitingCount + uploadCount - failedUploadCount,
  };
  // Without a company, nothing syncs and there is no Sync screen.
  const syncState = describeSyncState(
    hasCompany ? { ...connection, ...counts, isDelayed } : { isOffline: connection.isOffline },
  );
  if (!syncState || route.name === 'Sync') {
    return null;
  }

  const { color, backgroundColor } = TONES[syncState.tone];
  const handlePress = hasCompany ? () => navigation.navigate('Sync') : undefined;
  const Container = handlePress ? Touchable : Row;
  return (
    <Container aria-label={syncState.text} onPress={handlePress} style={[styles.strip, { backgroundColor }]}>
      <Icon name={syncState.icon} size={18} style={{ color }} />
      <Text variant="small" style={[styles.text, { color }]}>
        {syncState.text}
      </Text>
      {handlePress && <Icon name="chevron-right" style={{ color }} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
