import { createCustomerSchema, normalizeSearchValue } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch, useSelector } from 'react-redux';

import Card from '../../components/Card';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { selectCustomer, selectCustomers } from '../../store/recordSelectors';
import { queueEdit, queueWrite } from '../../sync/queueWrites';
import { buildTextValues } from '../../utils/formValues';

function selectHasCustomerNamed(state, name) {
  const nameText = normalizeSearchValue(name);
  return (
    nameText !== '' &&
    selectCustomers(state).some(
      ({ searchText }) => searchText.startsWith(nameText) && searchText.split(' ')[0] === nameText,
    )
  );
}

/** Edits `route.params.customerId`, or without it creates a customer. */
export default function CustomerFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const customer = useInitialRecord((state) => selectCustomer(state, route.params?.customerId));
  const form = useForm({
    schema: createCustomerSchema,
    initialValues: buildTextValues(customer, ['name', 'phone', 'email', 'address', 'taxId', 'notes']),
    onSubmit: customer ? handleUpdate : handleCreate,
  });
  const isNameTaken = useSelector((state) => !customer && selectHasCustomerNamed(state, form.values.name));
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleCreate(data) {
    const id = randomUUID();
    await dispatch(queueWrite('createCustomer', { id, ...data }));
    leaveScreen(() => navigation.replace('Customer', { customerId: id }));
  }

  async function handleUpdate(data) {
    await dispatch(queueEdit('updateCustomer', { ids: { id: customer.id }, record: customer, data }));
    leaveScreen();
  }

  return (
    <Screen title={customer ? 'Edit customer' : 'New customer'} leading="close" footer={<SubmitButton form={form} />}>
      <ScrollContent>
        <Card title="Contact" icon="account-outline">
          <TextField
            form={form}
            name="name"
            label="Name"
            kind="name"
            hint={isNameTaken ? 'You already have a customer with this name.' : undefined}
            nextField="phone"
            autoFocus={!customer}
          />
          <TextField form={form} name="phone" label="Phone" kind="phone" nextField="email" />
          <TextField form={form} name="email" label="Email" kind="email" nextField="address" />
        </Card>
        <Card title="For quotes and receipts" icon="file-document-outline">
          <TextField form={form} name="address" label="Address" kind="name" nextField="taxId" />
          <TextField form={form} name="taxId" label="Tax ID" kind="code" nextField="notes" />
        </Card>
        <Card title="For your team" icon="note-text-outline">
          <TextField form={form} name="notes" label="Notes" multiline />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
