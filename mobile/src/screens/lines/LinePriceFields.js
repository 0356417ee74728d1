import { calculateLineAmount, calculateLineDiscount, typedLineSchema } from '@hoistbook/domain';

import Columns from '../../components/Columns';
import FieldMessage from '../../components/forms/FieldMessage';
import TextField from '../../components/forms/TextField';
import { formatMoney } from '../../utils/numberFormat';
import { buildEditedLine, parseLineValues } from './lineForm';

const amountFieldsSchema = typedLineSchema.pick({ qty: true, unitPrice: true });

function describeAmount(pricing, storedLine, values) {
  const { data } = amountFieldsSchema.safeParse(parseLineValues(values));
  if (!data) {
    return undefined;
  }
  const { currency } = pricing.company;
  const line = storedLine ? buildEditedLine(pricing, storedLine, data) : data;
  const amountText = `${formatMoney(calculateLineAmount(line), currency)} before tax`;
  if (line.listUnitPrice) {
    return `${amountText}, with ${formatMoney(calculateLineDiscount(line), currency)} off`;
  }
  return storedLine?.listUnitPrice ? `${amountText}. The new price replaces the discount.` : amountText;
}

/** The quantity, price and tax of a line form, and the amount that they come to. `line` is the one being edited. */
export default function LinePriceFields({ form, pricing, line, focusedName }) {
  const { kind, hasFlatPrice } = form.values;
  const isFlat = kind === 'labor' && hasFlatPrice;
  return (
    <>
      <Columns minWidth={100}>
        {!isFlat && (
          <TextField
            form={form}
            name="qty"
            label={kind === 'labor' ? 'Hours' : 'Quantity'}
            kind="decimal"
            nextField="unitPrice"
            autoFocus={focusedName === 'qty'}
          />
        )}
        <TextField
          form={form}
          name="unitPrice"
          label={isFlat ? 'Price' : 'Unit price'}
          kind="decimal"
          nextField="taxRate"
          autoFocus={focusedName === 'unitPrice'}
        />
        <TextField
          form={form}
          name="taxRate"
          label={pricing.company.taxLabel}
          kind="decimal"
          suffix="%"
          onChangeText={(taxRate) => form.setValues({ taxRate, hasTypedTaxRate: true })}
        />
      </Columns>
      <FieldMessage hint={describeAmount(pricing, line, form.values)} />
    </>
  );
}
