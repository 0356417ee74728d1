import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, SPACING } from '../constants/theme';
import { selectWaitingEntries } from '../store/recordSelectors';
import { selectIsOffline } from '../store/sessionSelectors';
import { formatCount } from '../utils/numberFormat';
import { joinDetails } from '../utils/textFormat';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

export default function OfflineStrip() {
  const isOffline = useSelector(selectIsOffline);
  const waitingCount = useSelector((state) => selectWaitingEntries(state).length);
  if (!isOffline) {
    return null;
  }
  return (
    <Row style={styles.strip}>
      <Icon name="cloud-off-outline" size={18} color="white" />
      <Text variant="small" color="white">
        {joinDetails('Offline', waitingCount > 0 && `${formatCount(waitingCount, 'change')} saved on this phone`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm, backgroundColor: COLORS.slate },
});
