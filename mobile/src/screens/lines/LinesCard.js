import { areLinesLocked, isOrderOpen } from '@hoistbook/domain';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import MessageRow from '../../components/lists/MessageRow';
import { COLORS } from '../../constants/theme';
import { useOverlay } from '../../context/OverlayContext';
import { useCompany, usePermission } from '../../hooks/useCompany';
import { useWriteAction } from '../../hooks/useWriteAction';
import DiscountSheet from './DiscountSheet';
import LineRow from './LineRow';
import LineSheet from './LineSheet';
import TotalsRow from './TotalsRow';

export default function LinesCard({ order }) {
  const openOverlay = useOverlay();
  const { currency, taxLabel } = useCompany();
  const canManage = usePermission('manageOrders');
  const isLocked = areLinesLocked(order);
  const canEdit = canManage && !isLocked;
  const [handleOpen] = useWriteAction((line) => openOverlay(LineSheet, { orderId: order.id, line }));
  const [handleDiscount] = useWriteAction(() => openOverlay(DiscountSheet, { orderId: order.id }));

  return (
    <Card
      title="Parts and labor"
      icon="wrench-outline"
      isList
      action={canEdit && { label: '+ Add', name: 'Add line', onPress: handleOpen }}
    >
      {order.lines.map((line) => (
        <LineRow key={line.id} line={line} currency={currency} onPress={canEdit ? () => handleOpen(line) : undefined} />
      ))}
      {order.lines.length > 0 ? (
        <TotalsRow totals={order} currency={currency} taxLabel={taxLabel} />
      ) : (
        <MessageRow>No parts or labor yet.</MessageRow>
      )}
      {canEdit && order.lines.length > 0 && (
        <Button variant="link" onPress={handleDiscount} style={styles.discount}>
          Discount all lines
        </Button>
      )}
      {canManage && isLocked && isOrderOpen(order) && (
        <MessageRow>These lines are on a receipt. Void it to change them.</MessageRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  discount: { borderTopWidth: 1, borderTopColor: COLORS.border, borderRadius: 0 },
});
