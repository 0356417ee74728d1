/** Returns the text that form fields show for the `fieldNames` of `record`, which can be undefined. */
export function buildTextValues(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, String(record?.[fieldName] ?? '')]));
}

/** Returns the fields of `input` that differ from `record`, so that an edit does not overwrite other fields. */
export function getChangedFields(record, input) {
  return Object.fromEntries(
    Object.entries(input).filter(([name, value]) => (value ?? null) !== (record[name] ?? null)),
  );
}
