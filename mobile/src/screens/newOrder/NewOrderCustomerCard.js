import { isPhoneNumber } from '@hoistbook/domain';
import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import { useCustomersByNameOrPhone } from '../../hooks/useRecordSearch';
import { selectCustomer } from '../../store/recordSelectors';
import CustomerNotesRow from '../customers/CustomerNotesRow';
import CustomerRow from '../customers/CustomerRow';

const MIN_QUERY_LENGTH = 2;
const MAX_MATCH_COUNT = 3;

function CustomerMatches({ query, onPick }) {
  const customers = useCustomersByNameOrPhone(query);
  if (query.trim().length < MIN_QUERY_LENGTH || customers.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {customers.slice(0, MAX_MATCH_COUNT).map((customer) => (
        <CustomerRow key={customer.id} customer={customer} onPress={() => onPick(customer.id)} />
      ))}
    </Card>
  );
}

/** The customer of a new vehicle: typed as a new one, or picked from those that match the typed name or phone. */
export default function NewOrderCustomerCard({ form, customerId, onChangeCustomerId }) {
  const customer = useSelector((state) => selectCustomer(state, customerId));

  if (customer) {
    const action = { label: 'Change', name: 'Change customer', onPress: () => onChangeCustomerId(null) };
    return (
      <Card title="Customer" icon="account-outline" isList action={action}>
        <CustomerRow customer={customer} />
        <CustomerNotesRow customerId={customer.id} />
      </Card>
    );
  }
  return (
    <Card title="Customer" icon="account-outline">
      <TextField form={form} name="name" label="Customer name" kind="name" nextField="phone" />
      <CustomerMatches query={form.values.name} onPick={onChangeCustomerId} />
      <TextField form={form} name="phone" label="Phone" kind="phone" nextField="complaint" />
      {isPhoneNumber(form.values.phone) && <CustomerMatches query={form.values.phone} onPick={onChangeCustomerId} />}
    </Card>
  );
}
