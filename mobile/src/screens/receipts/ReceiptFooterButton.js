import { findReceiptBlocker } from '@hoistbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Button from '../../components/Button';
import { useWriteAction } from '../../hooks/useWriteAction';
import { useMoveOrder } from '../orders/useMoveOrder';

/** Offers the step that follows `receipt`: delivery, a replacement for a void receipt, or else sharing it. */
export default function ReceiptFooterButton({ order, receipt, onShare }) {
  const navigation = useNavigation();
  const moveOrder = useMoveOrder(order);
  const [initialStatus] = useState(order.status);
  const [handleReplace] = useWriteAction(() => navigation.replace('IssueReceipt', { orderId: order.id }));

  if (receipt.voidedAt && !findReceiptBlocker(order)) {
    return (
      <Button icon="receipt-text-outline" onPress={handleReplace}>
        Issue a new receipt
      </Button>
    );
  }
  if (!receipt.voidedAt && order.status === 'ready') {
    return (
      <Button icon="key-chain-variant" onPress={() => moveOrder('delivered')}>
        Mark delivered
      </Button>
    );
  }
  if (initialStatus === 'ready' && order.status === 'delivered') {
    return (
      <Button icon="check" onPress={() => navigation.popToTop()}>
        Done
      </Button>
    );
  }
  return (
    <Button icon="share-variant-outline" onPress={onShare}>
      Share receipt
    </Button>
  );
}
