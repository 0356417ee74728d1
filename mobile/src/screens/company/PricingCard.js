import { useSelector } from 'react-redux';

import Card from '../../components/Card';
import Columns from '../../components/Columns';
import TextField from '../../components/forms/TextField';
import Notice from '../../components/Notice';
import { selectOrders } from '../../store/recordSelectors';
import CurrencyField from './CurrencyField';

const isActive = (record) => !record.voidedAt;

/** The server also checks the older orders that the phone does not have. */
function selectIsCurrencyLocked(state) {
  return selectOrders(state).some((order) => order.receipts.some(isActive) || order.payments.some(isActive));
}

/** `savedCurrency` is undefined for a new company. The return key of the tax name moves to `nextField`. */
export default function PricingCard({ form, savedCurrency, nextField, children }) {
  const isCurrencyLocked = useSelector((state) => Boolean(savedCurrency) && selectIsCurrencyLocked(state));

  return (
    <Card title="Pricing" icon="cash-multiple">
      <Columns>
        <CurrencyField form={form} isLocked={isCurrencyLocked} />
        <TextField form={form} name="laborRate" label="Labor rate" kind="decimal" suffix="/h" nextField="partTaxRate" />
      </Columns>
      {savedCurrency && form.values.currency !== savedCurrency && (
        <Notice>Prices aren’t converted. The amounts on your orders stay the same, in the new currency.</Notice>
      )}
      <Columns>
        <TextField
          form={form}
          name="partTaxRate"
          label="Tax on parts"
          kind="decimal"
          suffix="%"
          nextField="laborTaxRate"
        />
        <TextField
          form={form}
          name="laborTaxRate"
          label="Tax on labor"
          kind="decimal"
          suffix="%"
          nextField="taxLabel"
        />
      </Columns>
      <TextField
        form={form}
        name="taxLabel"
        label="Tax name"
        hint={
          savedCurrency
            ? 'New lines take these rates. Existing lines keep theirs.'
            : 'You can change these later in Settings.'
        }
        nextField={nextField}
      />
      {children}
    </Card>
  );
}
