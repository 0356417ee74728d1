import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { PLAN_LABELS } from '../../constants/labels';
import { COLORS } from '../../constants/theme';
import { PLAN_FEATURES } from './planDisplay';

/** A plan's features, with the title and price of `product` once the store has responded. `children` go below them. */
export default function OfferCard({ plan, product, children }) {
  return (
    <Card style={plan === 'pro' && styles.highlighted}>
      <Row style={styles.heading}>
        <Text variant="headline" style={styles.title}>
          {product?.title ?? PLAN_LABELS[plan]}
        </Text>
        {product && (
          <Text variant="small" color="secondaryText">
            <Text variant="headline">{product.price}</Text> / {product.period}
          </Text>
        )}
      </Row>
      {PLAN_FEATURES[plan].map((feature) => (
        <Row key={feature}>
          <Icon name="check-circle" color="success" />
          <Fill>
            <Text>{feature}</Text>
          </Fill>
        </Row>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderWidth: 2, borderColor: COLORS.primary },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
