import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import LegalLinks from '../../components/LegalLinks';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { PLAN_LABELS } from '../../constants/labels';
import { SPACING } from '../../constants/theme';
import OfferCard from './OfferCard';
import { describeRenewalTerms } from './planDisplay';
import StoreErrorNotice from './StoreErrorNotice';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

/** The upgrade prompt as the owner sees it: `plans` with the store's prices. Closes with true after a purchase. */
export default function OffersSheet({ title, message, plans, onClose }) {
  const { productsByPlan, storeError, reloadProducts } = useProducts();
  const getButtonProps = usePurchase(({ state }) => state !== 'expired' && onClose(true));
  const products = plans.map((plan) => productsByPlan[plan]).filter(Boolean);
  const renewalTerms = [...new Set(products.map(describeRenewalTerms))];

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Columns>
            {plans.map((plan) => (
              <Button
                key={plan}
                variant={plan === 'pro' ? 'primary' : 'secondary'}
                {...getButtonProps(productsByPlan[plan])}
              >
                {`Get ${PLAN_LABELS[plan]}`}
              </Button>
            ))}
          </Columns>
          {renewalTerms.map((terms) => (
            <Text key={terms} variant="caption" color="secondaryText" style={styles.terms}>
              {terms}
            </Text>
          ))}
        </>
      }
    >
      <Text>{message}</Text>
      <StoreErrorNotice error={storeError} onRetry={reloadProducts} />
      {plans.map((plan) => (
        <OfferCard key={plan} plan={plan} product={productsByPlan[plan]} />
      ))}
      <View style={styles.legalLinks}>
        <LegalLinks />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center' },
  // The links' touch targets already leave space around their text.
  legalLinks: { marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
});
