import { getPlanState, PAID_PLANS } from '@hoistbook/domain';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import DrawerScreen from '../../components/DrawerScreen';
import LegalLinks from '../../components/LegalLinks';
import ScrollContent from '../../components/ScrollContent';
import Text from '../../components/Text';
import { useCompany } from '../../hooks/useCompany';
import { useNow } from '../../hooks/useNow';
import { selectUnconfirmedPurchase } from '../../store/purchaseSlice';
import BasicCompanyCard from './BasicCompanyCard';
import CurrentPlanCard from './CurrentPlanCard';
import OfferCard from './OfferCard';
import { describeRenewalTerms } from './planDisplay';
import StoreAccountCard from './StoreAccountCard';
import StoreErrorNotice from './StoreErrorNotice';
import { getOfferLabel } from './subscriptionDisplay';
import UnconfirmedPurchaseCard from './UnconfirmedPurchaseCard';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';
import { useSubscription } from './useSubscription';

/** Returns the subscription fields of the cached company. The screen shows them until the server responds. */
function getCachedSubscription(company, now) {
  return { plan: company.plan, state: getPlanState(company, now), renewsAt: company.planExpiresAt, companies: [] };
}

export default function PlanScreen() {
  const company = useCompany();
  const now = useNow();
  const { subscription: fetchedSubscription, setSubscription, reloadSubscription } = useSubscription(useIsFocused());
  const { productsByPlan, storeError, reloadProducts } = useProducts();
  const getButtonProps = usePurchase(setSubscription);
  const subscription = fetchedSubscription ?? getCachedSubscription(company, now);
  const unconfirmedPurchase = useSelector(selectUnconfirmedPurchase) ?? subscription.pendingPurchase;
  const offers = PAID_PLANS.map((plan) => ({
    plan,
    product: productsByPlan[plan],
    label: getOfferLabel(plan, subscription),
  })).filter((offer) => offer.label && !unconfirmedPurchase);

  return (
    <DrawerScreen title="Plan">
      <ScrollContent canRefresh onRefresh={() => Promise.all([reloadSubscription(), reloadProducts()])}>
        {unconfirmedPurchase && (
          <UnconfirmedPurchaseCard
            purchase={unconfirmedPurchase}
            isPaymentPending={Boolean(subscription.pendingPurchase)}
            onCheck={reloadSubscription}
          />
        )}
        {(subscription.state !== 'none' || !unconfirmedPurchase) && <CurrentPlanCard subscription={subscription} />}
        {subscription.plan === 'basic' && subscription.companies.length > 1 && (
          <BasicCompanyCard companies={subscription.companies} onChange={setSubscription} />
        )}
        <StoreErrorNotice error={storeError} onRetry={reloadProducts} />
        {offers.map(({ plan, product, label }) => (
          <OfferCard key={plan} plan={plan} product={product}>
            <Button variant={plan === 'pro' ? 'primary' : 'secondary'} {...getButtonProps(product)}>
              {label}
            </Button>
            {product && (
              <Text variant="caption" color="secondaryText">
                {describeRenewalTerms(product)}
              </Text>
            )}
          </OfferCard>
        ))}
        <StoreAccountCard onRestore={setSubscription} />
        <LegalLinks />
      </ScrollContent>
    </DrawerScreen>
  );
}
