import { canHoldOrder, hasFoundWork, isOrderInShop, isOrderOnHold } from '@hoistbook/domain';

import Card from '../../components/Card';
import ListRow from '../../components/lists/ListRow';
import { useOverlay } from '../../context/OverlayContext';
import { useWriteAction } from '../../hooks/useWriteAction';
import FoundWorkSheet from './FoundWorkSheet';
import HoldSheet from './HoldSheet';
import { useOrderSteps } from './useOrderSteps';

/** Offers "Found more work" and a hold. It renders nothing when neither applies. */
export default function WorkChangesCard({ order }) {
  const openOverlay = useOverlay();
  const { nextStep } = useOrderSteps(order);
  const canReport = isOrderInShop(order) && nextStep.action !== 'reportFoundWork';
  const canHold = canHoldOrder(order) && !isOrderOnHold(order);
  const [handleReport] = useWriteAction(() => openOverlay(FoundWorkSheet, { orderId: order.id }));
  const [handleHold] = useWriteAction(() => openOverlay(HoldSheet, { order }));

  if (!canReport && !canHold) {
    return null;
  }
  return (
    <Card isList>
      {canReport && (
        <ListRow
          icon="flag-outline"
          title="Found more work"
          subtitle={hasFoundWork(order) && 'Flagged on the board until it’s quoted'}
          onPress={handleReport}
        />
      )}
      {canHold && <ListRow icon="timer-sand" title="Waiting for parts" onPress={handleHold} />}
    </Card>
  );
}
