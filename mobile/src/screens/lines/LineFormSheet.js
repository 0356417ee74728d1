import { completeLineValues, typedLineSchema } from '@hoistbook/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Columns from '../../components/Columns';
import ChipGroup, { buildOptions } from '../../components/forms/ChipGroup';
import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import Row from '../../components/Row';
import { LINE_KIND_LABELS } from '../../constants/labels';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import LineDetailFields from './LineDetailFields';
import { buildBlankLine, buildEditedLine, buildLineValues, changeLineKind, parseLineValues } from './lineForm';
import LinePriceFields from './LinePriceFields';
import LineSuggestions from './LineSuggestions';

const KIND_OPTIONS = buildOptions(LINE_KIND_LABELS);
const BILLING_OPTIONS = [
  { value: false, label: 'Hourly' },
  { value: true, label: 'Flat price' },
];

/**
 * Edits `line`, or without it adds lines, the first of which starts as `newLine`. The field `focusedName` gets the focus.
 * `onSave` gets the new or edited line. `jobNames` and `onDiscount` are optional.
 */
export default function LineFormSheet({
  pricing,
  line,
  newLine,
  focusedName,
  jobNames,
  onSave,
  onRemove,
  onDiscount,
  onClose,
}) {
  const [initialValues] = useState(() => buildLineValues(line ?? newLine ?? buildBlankLine(pricing)));
  const [selectedDescription, setSelectedDescription] = useState(initialValues.description);
  const [addedDescription, setAddedDescription] = useState(null);
  const form = useForm({
    schema: typedLineSchema,
    initialValues,
    parseValues: parseLineValues,
    onSubmit: handleSubmit,
  });
  const { kind, hasFlatPrice, description, jobName } = form.values;
  const showsSuggestions = description.trim() !== '' && description !== selectedDescription;
  const hasJustAdded = addedDescription !== null && !form.isDirty;
  const changeKind = (changes) => form.setValues(changeLineKind(form.values, pricing, changes));

  async function handleSubmit(data, { addsAnother, opensDiscount } = {}) {
    await onSave(line ? buildEditedLine(pricing, line, data) : completeLineValues(pricing, data));
    if (opensDiscount) {
      onDiscount();
    }
    if (!addsAnother) {
      onClose();
      return;
    }
    setAddedDescription(data.description);
    form.resetForm(buildLineValues(buildBlankLine(pricing, { kind, jobName })));
    form.focusField('description');
  }

  function handlePickSuggestion(suggestedLine) {
    setSelectedDescription(suggestedLine.description);
    form.setValues(buildLineValues({ ...suggestedLine, jobName }));
  }

  const [handleRemove] = useAction(async () => {
    await onRemove();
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
      <Row style={styles.choices}>
        <ChipGroup label="Type" options={KIND_OPTIONS} value={kind} onChange={(value) => changeKind({ kind: value })} />
        {kind === 'labor' && (
          <ChipGroup
            label="Billed"
            options={BILLING_OPTIONS}
            value={hasFlatPrice}
            onChange={(value) => changeKind({ hasFlatPrice: value })}
          />
        )}
      </Row>
      <TextField
        form={form}
        name="description"
        label="Description"
        nextField={kind === 'labor' && hasFlatPrice ? 'unitPrice' : 'qty'}
        autoFocus={initialValues.description === ''}
        hint={hasJustAdded ? `Added “${addedDescription}”.` : undefined}
      />
      {showsSuggestions && <LineSuggestions query={description} pricing={pricing} onPick={handlePickSuggestion} />}
      <LinePriceFields form={form} pricing={pricing} line={line} focusedName={focusedName} />
      <LineDetailFields form={form} company={pricing.company} jobNames={jobNames} />
      {line && onDiscount && (
        <Button variant="link" icon="sale-outline" onPress={() => form.submitForm({ opensDiscount: true })}>
          Discount this line
        </Button>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
