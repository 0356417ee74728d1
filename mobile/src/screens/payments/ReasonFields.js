import ChipGroup from '../../components/forms/ChipGroup';
import TextField from '../../components/forms/TextField';

/** The `reason` of a credit, with `suggestions` that fill it in. */
export default function ReasonFields({ form, suggestions, hint }) {
  return (
    <>
      <TextField form={form} name="reason" label="Reason" hint={hint} />
      <ChipGroup
        isSingleLine
        label="Common reasons"
        options={suggestions.map((reason) => ({ value: reason, label: reason }))}
        value={form.values.reason}
        onChange={(reason) => form.setValue('reason', reason)}
      />
    </>
  );
}
