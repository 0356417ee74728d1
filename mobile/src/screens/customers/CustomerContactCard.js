import Avatar from '../../components/Avatar';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LabeledValue from '../../components/LabeledValue';
import PendingBadge from '../../components/PendingBadge';
import Row, { Fill } from '../../components/Row';
import Text from '../../components/Text';
import { composeEmail } from '../../utils/contactLinks';
import { formatDate } from '../../utils/dateFormat';
import ContactButtons from './ContactButtons';

export default function CustomerContactCard({ customer }) {
  return (
    <Card>
      <Row>
        <Avatar name={customer.name} size={52} />
        <Fill>
          <Text variant="title">{customer.name}</Text>
          <Text variant="small" color="secondaryText">
            Customer since {formatDate(customer.createdAt)}
          </Text>
          <PendingBadge record={customer} />
        </Fill>
      </Row>
      {Boolean(customer.phone) && (
        <Row>
          <Fill>
            <LabeledValue label="Phone" value={customer.phone} />
          </Fill>
          <ContactButtons customer={customer} />
        </Row>
      )}
      {Boolean(customer.email) && (
        <Row>
          <Fill>
            <LabeledValue label="Email" value={customer.email} />
          </Fill>
          <IconButton
            variant="tinted"
            icon="email-outline"
            label={`Email ${customer.name}`}
            onPress={() => composeEmail(customer.email)}
          />
        </Row>
      )}
      <LabeledValue label="Address" value={customer.address} />
      <LabeledValue label="Tax ID" value={customer.taxId} />
      <LabeledValue label="Notes" value={customer.notes} />
    </Card>
  );
}
