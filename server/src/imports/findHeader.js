import { findColumnType } from './columnTypes.js';

export const HEADER_SEARCH_ROW_COUNT = 100;

// Part of an email, phone number, plate or year.
const DATA_PATTERN = /\S@\S|\d{4}/;

const countFilledCells = (cells) => cells.filter(Boolean).length;
const countDataCells = (cells) => cells.filter((cell) => DATA_PATTERN.test(cell)).length;

/** A record can contain a known header, such as the city Mobile, so its data counts against it. */
function scoreHeader(cells) {
  return cells.filter(findColumnType).length - countDataCells(cells);
}

/**
 * Returns the `rowIndex` and `score` of the row with the most known headers. Without one, the header is the first of
 * the widest rows, and `rowIndex` is -1 if that row is a record.
 */
export function findHeader(rows) {
  const firstRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = firstRows.map(scoreHeader);
  const widths = firstRows.map(countFilledCells);
  const score = Math.max(0, ...scores);
  if (score > 0) {
    const width = Math.max(...widths.filter((_, index) => scores[index] === score));
    return { score, width, rowIndex: scores.findIndex((value, index) => value === score && widths[index] === width) };
  }
  const width = Math.max(0, ...widths);
  const rowIndex = widths.indexOf(width);
  return { score, width, rowIndex: width > 1 && countDataCells(rows[rowIndex]) === 0 ? rowIndex : -1 };
}

/** Sorts results of `findHeader`, the most convincing first. */
export function compareHeaders(left, right) {
  return right.score - left.score || right.width - left.width;
}
