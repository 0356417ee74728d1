import { calculateDiscountedPrices, calculateTotals, discountSchema, parseTypedPercent } from '@hoistbook/domain';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ChipGroup from '../../components/forms/ChipGroup';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Text from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAmountFormat } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import { selectOrder } from '../../store/recordSelectors';
import { queueWrites } from '../../sync/queueWrites';

const PERCENT_OPTIONS = ['5', '10', '15', '20'].map((value) => ({ value, label: `${value}%` }));

const parseValues = ({ discountRate }) => ({ discountRate: parseTypedPercent(discountRate) });

function buildDiscountWrites(lines, discountRate) {
  return lines
    .map((line) => ({ line, prices: calculateDiscountedPrices(line, discountRate) }))
    .filter(({ line, prices }) => prices.unitPrice !== line.unitPrice)
    .map(({ line, prices }) => ({ type: 'updateLine', payload: { orderId: line.orderId, id: line.id, ...prices } }));
}

/** Sets the discount of the line `lineId`, or without it of all the order's lines. */
export default function DiscountSheet({ orderId, lineId, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const orderLines = useSelector((state) => selectOrder(state, orderId)?.lines) ?? [];
  const lines = orderLines.filter((line) => !lineId || line.id === lineId);
  const hasDiscount = lines.some((line) => line.listUnitPrice);

  async function saveDiscount({ discountRate }) {
    await dispatch(queueWrites(buildDiscountWrites(lines, discountRate)));
    onClose();
  }

  const form = useForm({
    schema: discountSchema,
    initialValues: { discountRate: '' },
    parseValues,
    onSubmit: saveDiscount,
  });
  const [handleRemove] = useAction(() => saveDiscount({ discountRate: '0' }));

  function describeNewTotal() {
    const { data } = discountSchema.safeParse(parseValues(form.values));
    if (!data) {
      return `The order’s total is ${formatAmount(calculateTotals(orderLines).total)}.`;
    }
    const newLines = orderLines.map((line) =>
      lines.includes(line) ? { ...line, ...calculateDiscountedPrices(line, data.discountRate) } : line,
    );
    return `The order’s total becomes ${formatAmount(calculateTotals(newLines).total)}.`;
  }

  return (
    <Sheet
      title={lineId ? 'Discount this line' : 'Discount all lines'}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Columns>
          {hasDiscount && (
            <Button variant="secondary" onPress={handleRemove}>
              Remove discount
            </Button>
          )}
          <SubmitButton form={form}>Apply</SubmitButton>
        </Columns>
      }
    >
      {Boolean(lineId) && <Text numberOfLines={2}>{lines[0]?.description}</Text>}
      {hasDiscount && <Text color="secondaryText">A new discount replaces the current one.</Text>}
      <ChipGroup
        label="Common discounts"
        options={PERCENT_OPTIONS}
        value={form.values.discountRate}
        onChange={(percent) => form.setValue('discountRate', percent)}
      />
      <TextField
        form={form}
        name="discountRate"
        label="Discount"
        kind="decimal"
        suffix="%"
        hint={describeNewTotal()}
        submitsForm
      />
    </Sheet>
  );
}
