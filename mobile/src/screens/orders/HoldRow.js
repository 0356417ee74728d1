import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { endHold } from '../../actions/orderActions';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { COLORS, SPACING, TONES, TOUCH_SIZE } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import { formatUpcomingDay, parseLocalDate } from '../../utils/dateFormat';
import HoldSheet from './HoldSheet';

/** The summary card's row for an order that is on hold. */
export default function HoldRow({ order }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const [handleEdit] = useWriteAction(() => openOverlay(HoldSheet, { order }));
  const [handleResume] = useWriteAction(() => dispatch(endHold(order)));

  return (
    <Row style={styles.row}>
      <Touchable accessibilityHint="Edits the hold" onPress={handleEdit} style={styles.hold}>
        <Icon name="timer-sand" style={styles.warning} />
        <Fill>
          <Text weight="medium" style={styles.warning}>
            {order.holdReason}
          </Text>
          <Text variant="small" color="secondaryText">
            {order.holdUntil ? `On hold until ${formatUpcomingDay(parseLocalDate(order.holdUntil))}` : 'On hold'}
          </Text>
        </Fill>
      </Touchable>
      <Button variant="link" onPress={handleResume}>
        Resume
      </Button>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.xs, borderTopWidth: 1, borderTopColor: COLORS.border },
  hold: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  warning: { color: TONES.warning.color },
});
