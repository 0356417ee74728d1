import { hasRefundableAmount } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import { voidReceipt } from '../../actions/receiptActions';
import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import ReasonSheet from '../../components/overlays/ReasonSheet';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useShareDocument } from '../../hooks/useShareDocument';
import { useWriteAction } from '../../hooks/useWriteAction';
import { selectIsOffline } from '../../store/sessionSelectors';
import RefundSheet from '../payments/RefundSheet';

export default function ReceiptActionsCard({ order, receipt, onShare }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const isOffline = useSelector(selectIsOffline);
  const { previewDocument } = useShareDocument();
  const [handlePrint] = useAction(() => previewDocument({ kind: 'receipt', order, record: receipt }));
  const [handleRefund] = useWriteAction(() => openOverlay(RefundSheet, { order }));
  const [handleVoid] = useWriteAction(() =>
    openOverlay(ReasonSheet, {
      title: `Void ${receipt.number}?`,
      message: 'Its PDF is marked VOID, with your reason. The money taken stays recorded. This can’t be undone.',
      confirmLabel: 'Void receipt',
      onSubmit: (reason) => dispatch(voidReceipt(receipt.id, reason)),
    }),
  );

  return (
    <Card isList>
      <ListRow icon="file-pdf-box" title="Share PDF again" onPress={onShare} />
      <ListRow icon="printer-outline" title="View or print" onPress={handlePrint} />
      {hasRefundableAmount(order) && <ListRow icon="cash-refund" title="Record refund" onPress={handleRefund} />}
      {!receipt.voidedAt && (
        <ListRow
          icon="cancel"
          title="Void this receipt"
          subtitle={isOffline && 'Connect to void'}
          onPress={isOffline ? undefined : handleVoid}
        />
      )}
    </Card>
  );
}
