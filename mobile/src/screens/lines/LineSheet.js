import { calculateLineAmount, typedLineSchema } from '@hoistbook/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { addLines, editLine, removeLineWithUndo } from '../../actions/lineActions';
import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import FieldMessage from '../../components/forms/FieldMessage';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { useOverlay } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useAmountFormat, useCompany } from '../../hooks/useCompany';
import { useForm } from '../../hooks/useForm';
import DiscountSheet from './DiscountSheet';
import { buildEmptyLineValues, buildLineValues, changeLineKind, parseLineValues } from './lineForm';
import LineSuggestions from './LineSuggestions';

const KIND_OPTIONS = buildOptions(LINE_KIND_LABELS);
const amountFieldsSchema = typedLineSchema.pick({ qty: true, unitPrice: true });

/** Edits `line`, or without it adds lines. */
export default function LineSheet({ orderId, line, onClose }) {
  const dispatch = useDispatch();
  const openOverlay = useOverlay();
  const company = useCompany();
  const formatAmount = useAmountFormat();
  const [selectedDescription, setSelectedDescription] = useState(line?.description ?? '');
  const [addedDescription, setAddedDescription] = useState(null);
  const form = useForm({
    schema: typedLineSchema,
    initialValues: line ? buildLineValues(line) : buildEmptyLineValues(company, 'part'),
    parseValues: parseLineValues,
    onSubmit: handleSubmit,
  });
  const { kind, description } = form.values;
  const showsSuggestions = description.trim() !== '' && description !== selectedDescription;
  const amountFields = amountFieldsSchema.safeParse(parseLineValues(form.values)).data;
  const hasJustAdded = addedDescription !== null && !form.isDirty;

  async function handleSubmit(data, { addsAnother, opensDiscount } = {}) {
    await dispatch(line ? editLine(orderId, line, data) : addLines(orderId, [data]));
    if (opensDiscount) {
      openOverlay(DiscountSheet, { orderId, lineId: line.id });
    }
    if (!addsAnother) {
      onClose();
      return;
    }
    setAddedDescription(data.description);
    form.resetForm(buildEmptyLineValues(company, data.kind));
    form.focusField('description');
  }

  function handlePickSuggestion(suggestedLine) {
    setSelectedDescription(suggestedLine.description);
    form.setValues(buildLineValues(suggestedLine));
  }

  const [handleRemove] = useAction(async () => {
    await dispatch(removeLineWithUndo(orderId, line));
    onClose();
  });

  return (
    <Sheet
      title={line ? 'Edit line' : 'Add line'}
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={
        <Columns>
          <Button variant="secondary" onPress={line ? handleRemove : () => form.submitForm({ addsAnother: true })}>
            {line ? 'Remove' : 'Add another'}
          </Button>
          {hasJustAdded ? <Button onPress={onClose}>Done</Button> : <SubmitButton form={form} />}
        </Columns>
      }
    >
      <ChipGroup
        label="Type"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => form.setValues(changeLineKind(form.values, company, newKind))}
      />
      <TextField
        form={form}
        name="description"
        label="Description"
        nextField="qty"
        autoFocus={!line}
        hint={hasJustAdded ? `Added “${addedDescription}”.` : undefined}
      />
      {showsSuggestions && <LineSuggestions query={description} onPick={handlePickSuggestion} />}
      <Columns minWidth={100}>
        <TextField
          form={form}
          name="qty"
          label={kind === 'labor' ? 'Hours' : 'Quantity'}
          kind="decimal"
          nextField="unitPrice"
        />
        <TextField form={form} name="unitPrice" label="Unit price" kind="decimal" nextField="taxRate" />
        <TextField form={form} name="taxRate" label={company.taxLabel} kind="decimal" suffix="%" />
      </Columns>
      <FieldMessage hint={amountFields && `${formatAmount(calculateLineAmount(amountFields))} before tax`} />
      {line && (
        <Button variant="link" icon="sale-outline" onPress={() => form.submitForm({ opensDiscount: true })}>
          Discount this line
        </Button>
      )}
    </Sheet>
  );
}
