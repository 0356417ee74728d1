/** Returns the LIKE pattern for text that contains `term`. */
export function buildContainsPattern(term) {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Returns the SQL for the search text of `tableName`. Without `includesPrivateText`, that is its first line. */
export function getSearchColumn(tableName, includesPrivateText) {
  return includesPrivateText ? `${tableName}.search_text` : `split_part(${tableName}.search_text, E'\\n', 1)`;
}
