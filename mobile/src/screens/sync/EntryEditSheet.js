import { mergeLineValues } from '@hoistbook/domain';
import { useDispatch } from 'react-redux';
import * as z from 'zod';

import SubmitButton from '../../components/forms/SubmitButton';
import TextField from '../../components/forms/TextField';
import Sheet from '../../components/overlays/Sheet';
import { useForm } from '../../hooks/useForm';
import { OPERATIONS } from '../../store/operations';
import { applyEntryAgain, reviseEntry } from '../../sync/resolveEntries';
import { ENTRY_FIELDS } from './entryFields';
import { ENTRY_TYPES } from './entryTypes';
import { listTypedFieldNames } from './entryValues';

/** Edits the typed values of a rejected `entry`, and retries it. */
export default function EntryEditSheet({ entry, onClose }) {
  const { type, payload, rejection } = entry;
  const dispatch = useDispatch();
  const fieldNames = listTypedFieldNames(entry);
  const mapFields = (getValue) =>
    Object.fromEntries(fieldNames.map((name) => [name, getValue(name, ENTRY_FIELDS[name].input)]));
  const form = useForm({
    schema: z.object(mapFields((name) => ENTRY_TYPES[type].schema.shape[name])),
    initialValues: mapFields((name, { formatText }) => (payload[name] === null ? '' : formatText(payload[name]))),
    parseValues: (values) => mapFields((name, { parseText }) => parseText(values[name], payload[name])),
    onSubmit: handleSubmit,
  });

  async function handleSubmit(data) {
    const changes = OPERATIONS[type].recordType === 'line' ? mergeLineValues(payload, data) : data;
    await dispatch(rejection.code === 'conflict' ? applyEntryAgain(entry, changes) : reviseEntry(entry, changes));
    onClose();
  }

  function renderField(name, index) {
    const { label, input } = ENTRY_FIELDS[name];
    const { formatText, parseText, ...inputProps } = input;
    return (
      <TextField key={name} form={form} name={name} label={label} nextField={fieldNames[index + 1]} {...inputProps} />
    );
  }

  return (
    <Sheet
      title="Edit your change"
      hasChanges={form.isDirty}
      onClose={onClose}
      footer={<SubmitButton form={form}>Save and retry</SubmitButton>}
    >
      {fieldNames.map(renderField)}
    </Sheet>
  );
}
