import {
  applyDiscount,
  applyShopSupplies,
  calculateDiscountTotal,
  calculateMaxDiscount,
  calculateTotals,
  createAmountDiscountSchema,
  listJobLines,
  parseTypedPercent,
  percentDiscountSchema,
  removeDiscount,
  subtractAmounts,
} from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { editLines } from '../../actions/lineActions';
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
import { parseDecimalInput } from '../../utils/numberFormat';
import { useSheetOrder } from './useSheetOrder';

const TYPE_OPTIONS = [
  { value: true, label: 'Percent' },
  { value: false, label: 'Amount' },
];
const PERCENT_OPTIONS = ['5', '10', '15', '20'].map((value) => ({ value, label: `${value}%` }));

function getDiscountScope(order, { lineId, jobName }) {
  if (lineId) {
    const lines = order.lines.filter((line) => line.id === lineId);
    return { title: 'Discount this line', name: lines[0]?.description, lines };
  }
  return jobName
    ? { title: 'Discount this job', name: jobName, lines: listJobLines(order.lines, jobName) }
    : { title: 'Discount all lines', lines: order.lines };
}

/** Says what a new discount does to those that `lines` have. */
function describeCurrentDiscounts(lines, { isPercent, formatAmount }) {
  const ownAmount = calculateDiscountTotal(applyDiscount(lines, { discountRate: '0' }));
  const sharedAmount = subtractAmounts(calculateDiscountTotal(lines), ownAmount);
  const ownEffect = isPercent ? 'Each keeps the larger discount.' : 'This amount is on top of that.';
  const sentences = [
    Number(sharedAmount) > 0 && `This replaces the current discount of ${formatAmount(sharedAmount)}.`,
    Number(ownAmount) > 0 && `Some lines have their own ${formatAmount(ownAmount)} off. ${ownEffect}`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Sets the discount of the line `lineId`, of the job `jobName`, or without either of all the order's lines. */
export default function DiscountSheet({ orderId, lineId, jobName, onClose }) {
  const dispatch = useDispatch();
  const formatAmount = useAmountFormat();
  const { order, pricing } = useSheetOrder(orderId);
  const [isPercent, setIsPercent] = useState(true);
  const { title, name, lines } = getDiscountScope(order, { lineId, jobName });
  const hasDiscount = lines.some((line) => line.listUnitPrice);
  const schema = isPercent ? percentDiscountSchema : createAmountDiscountSchema(calculateMaxDiscount(lines));
  const parseValues = ({ discountRate, discountAmount }) => ({
    discountRate: parseTypedPercent(discountRate),
    discountAmount: parseDecimalInput(discountAmount),
  });

  async function saveLines(editedLines) {
    await dispatch(editLines(lines, editedLines));
    onClose();
  }

  const form = useForm({
    schema,
    initialValues: { discountRate: '', discountAmount: '' },
    parseValues,
    onSubmit: (discount) => saveLines(applyDiscount(lines, discount)),
  });
  const [handleRemove] = useAction(() => saveLines(removeDiscount(lines)));

  function describeNewTotal() {
    const { data: discount } = schema.safeParse(parseValues(form.values));
    if (!discount) {
      return `The order’s total is ${formatAmount(order.total)}.`;
    }
    const newLines = [...order.lines.filter((line) => !lines.includes(line)), ...applyDiscount(lines, discount)];
    const newOrder = applyShopSupplies(pricing, { ...order, lines: newLines }, order.updatedAt);
    return `The order’s total becomes ${formatAmount(calculateTotals(newOrder.lines).total)}.`;
  }

  const fieldProps = { form, kind: 'decimal', hint: describeNewTotal(), submitsForm: true };

  return (
    <Sheet
      title={title}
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
      {Boolean(name) && <Text numberOfLines={2}>{name}</Text>}
      {hasDiscount && <Text color="secondaryText">{describeCurrentDiscounts(lines, { isPercent, formatAmount })}</Text>}
      <ChipGroup label="Discount type" options={TYPE_OPTIONS} value={isPercent} onChange={setIsPercent} />
      {isPercent ? (
        <>
          <TextField name="discountRate" label="Discount" suffix="%" {...fieldProps} />
          <ChipGroup
            label="Common discounts"
            options={PERCENT_OPTIONS}
            value={form.values.discountRate}
            onChange={(percent) => form.setValue('discountRate', percent)}
          />
        </>
      ) : (
        <TextField name="discountAmount" label="Amount off, before tax" autoFocus {...fieldProps} />
      )}
    </Sheet>
  );
}
