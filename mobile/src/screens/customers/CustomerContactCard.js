import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import PendingBadge from '../../components/PendingBadge';
import Pill from '../../components/Pill';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { SPACING, TOUCH_SIZE } from '../../constants/theme';
import { composeEmail } from '../../utils/contactLinks';
import { formatCount } from '../../utils/numberFormat';
import ContactButtons from './ContactButtons';

function describePaymentTerms(dayCount) {
  return dayCount === 0 ? 'Pays on receipt' : `Pays in ${formatCount(dayCount, 'day')}`;
}

export default function CustomerContactCard({ customer }) {
  const { name, phone, email, address, taxId, notes, isTaxExempt, paymentTermDays } = customer;
  const tags = [isTaxExempt && 'Tax exempt', paymentTermDays !== null && describePaymentTerms(paymentTermDays)].filter(
    Boolean,
  );
  const details = [address, taxId && `Tax ID ${taxId}`, notes].filter(Boolean);

  return (
    <Card>
      <Row>
        <Fill style={styles.contact}>
          <Text color={phone ? 'text' : 'secondaryText'} selectable>
            {phone ?? 'No phone number'}
          </Text>
          {Boolean(email) && (
            <Touchable
              aria-label={`Email ${name}`}
              hitSlop={SPACING.lg}
              onPress={() => composeEmail(email)}
              style={styles.email}
            >
              <Text variant="small" color="secondaryText" numberOfLines={1} style={styles.link}>
                {email}
              </Text>
            </Touchable>
          )}
        </Fill>
        <ContactButtons customer={customer} />
      </Row>
      {tags.length > 0 && (
        <Row style={styles.tags}>
          {tags.map((label) => (
            <Pill key={label} label={label} tone="neutral" />
          ))}
        </Row>
      )}
      {details.map((text, index) => (
        <Text key={index} variant="small" color="secondaryText" selectable>
          {text}
        </Text>
      ))}
      <PendingBadge record={customer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  contact: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  email: { alignSelf: 'flex-start', maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
  tags: { flexWrap: 'wrap' },
});
