const TOTAL_PATTERN =
  /^(grand |sub-?)?(total(s|es)?|sum|count)( (of )?(customers|clients|vehicles|records|rows))?[\s:=(]*[\d.,]*\)?$/i;
const INDEX_LETTER_PATTERN = /^[-= ]*[A-Z][-= ]*$/;
const FOOTNOTE_PATTERNS = [
  /^[^\p{L}\p{N}]+$/u, // a divider
  /^(report |file )?(generated|generation date|exported|printed|prepared|created|downloaded|(last )?updated)\b( (on|by|at|from|with)\b|\W*(\d|$))/i,
  /^\W*(end of (the )?(report|list|file|data)|page \d|confidential\W*$)/i,
  /^(notes?|source|filters?|date|total)\s*:|^(#|\*+|\/\/) /i,
  /^\W*(total\W+)?\d[\d.,]* (customers?|clients?|contacts?|vehicles?|records?|rows?|items?|results?)\b/i,
  /^(\p{L}+,? ){0,2}\d{1,2},? (\p{L}+,? )?\d{4}\b/u, // "Friday, Jan 08, 2027" and "8 January 2027"
  /^(as of )?(\d{1,2}[-/.]\d{1,2}[-/.]\d{2,4}|\d{4}-\d\d-\d\d)/i,
];

/** True for a report's total, date or footnote, or a heading of an alphabetical list. `name` is the text of the row's name columns. */
export function isFooterRow({ cells }, name) {
  const [firstCell, ...otherCells] = cells.filter(Boolean);
  // A date or remark before the name belongs to a record.
  if (name !== '' && !name.startsWith(firstCell) && /\p{L}/u.test(name)) {
    return false;
  }
  if (TOTAL_PATTERN.test(firstCell)) {
    return otherCells.every((cell) => /^[\d\s.,\p{Sc}]+( \p{L}+)?$/u.test(cell));
  }
  if (INDEX_LETTER_PATTERN.test(firstCell)) {
    return otherCells.length === 0;
  }
  return otherCells.length <= 1 && FOOTNOTE_PATTERNS.some((pattern) => pattern.test(firstCell));
}
