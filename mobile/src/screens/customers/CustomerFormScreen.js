import { createCustomerSchema, normalizeSearchValue, parseTypedInteger } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';
import { useDispatch } from 'react-redux';

import { editCustomer } from '../../actions/customerActions';
import Card from '../../components/Card';
import Checkbox from '../../components/forms/Checkbox';
import MoreFields from '../../components/forms/MoreFields';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useInitialRecord } from '../../hooks/useInitialRecord';
import { useCustomersByNameOrPhone } from '../../hooks/useRecordSearch';
import { selectCustomer } from '../../store/recordSelectors';
import { queueWrite } from '../../sync/queueWrites';
import { buildTextValues } from '../../utils/formValues';

const MIN_NAME_LENGTH = 3;
const TEXT_FIELD_NAMES = ['name', 'phone', 'email', 'address', 'taxId', 'paymentTermDays', 'notes'];

function useIsNameTaken(name) {
  const nameText = normalizeSearchValue(name);
  const matches = useCustomersByNameOrPhone(name);
  return nameText.length >= MIN_NAME_LENGTH && matches.some((match) => normalizeSearchValue(match.name) === nameText);
}

/** Edits `route.params.customerId`, or without it creates a customer. */
export default function CustomerFormScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const customer = useInitialRecord((state) => selectCustomer(state, route.params?.customerId));
  const form = useForm({
    schema: createCustomerSchema,
    initialValues: { ...buildTextValues(customer, TEXT_FIELD_NAMES), isTaxExempt: customer?.isTaxExempt ?? false },
    parseValues: (values) => ({ ...values, paymentTermDays: parseTypedInteger(values.paymentTermDays) }),
    onSubmit: customer ? handleUpdate : handleCreate,
  });
  const isNameTaken = useIsNameTaken(customer ? '' : form.values.name);
  const leaveScreen = useDiscardGuard(form.isDirty);

  async function handleCreate(data) {
    const id = randomUUID();
    await dispatch(queueWrite('createCustomer', { id, ...data }));
    leaveScreen(() => navigation.replace('Customer', { customerId: id }));
  }

  async function handleUpdate(data) {
    await dispatch(editCustomer(customer, data));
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
          <MoreFields isOpen={form.values.isTaxExempt || form.values.paymentTermDays !== ''}>
            <Checkbox
              label="Tax exempt"
              hint="No tax on open and future orders"
              isChecked={form.values.isTaxExempt}
              onChange={(isTaxExempt) => form.setValue('isTaxExempt', isTaxExempt)}
            />
            <TextField
              form={form}
              name="paymentTermDays"
              label="Days to pay"
              kind="integer"
              hint="For a customer on account. Leave empty if they pay at pickup."
              nextField="notes"
            />
          </MoreFields>
        </Card>
        <Card title="For your team" icon="note-text-outline">
          <TextField form={form} name="notes" label="Notes" multiline />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
