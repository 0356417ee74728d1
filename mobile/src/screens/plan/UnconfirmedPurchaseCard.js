import { findProductPlan } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';

import { submitPurchase } from '../../actions/purchaseActions';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { PLAN_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { showSubscriptionToast } from './subscriptionDisplay';

/** Replaces the offers, which prevents a second purchase. `onCheck` runs after each check, whatever its result. */
export default function UnconfirmedPurchaseCard({ purchase, isPaymentPending, onCheck }) {
  const dispatch = useDispatch();
  const planLabel = PLAN_LABELS[findProductPlan(purchase.productId)];
  const [handleCheck, isChecking] = useAction(async () => {
    const subscription = await dispatch(submitPurchase(purchase)).finally(onCheck);
    if (subscription) {
      showSubscriptionToast(subscription);
    }
  });

  return (
    <Card title={`Confirming ${planLabel}`} icon="clock-outline">
      <Text>
        {isPaymentPending
          ? `The store is waiting for your payment. ${planLabel} starts once it goes through.`
          : 'Your purchase is saved, and we’re checking it with the store. You don’t need to buy it again.'}
      </Text>
      <Button variant="secondary" isLoading={isChecking} onPress={handleCheck}>
        Check now
      </Button>
    </Card>
  );
}
