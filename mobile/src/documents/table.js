// WebKit splits table rows across pages, but keeps blocks whole. Chromium repeats only the header of a real table. So
// the rows are CSS grids inside the only cell of a table, and they share column widths that are calculated here.

import { html } from './html';

// Slightly more than the width of a digit in the body font.
const CHARACTER_WIDTH_POINTS = 6;
const MIN_COLUMN_LENGTH = 5;
const MAX_UNBROKEN_ROW_COUNT = 3;

function buildGridTemplate(columns, rows) {
  const tracks = columns.map(({ label, isFlexible }, index) => {
    if (isFlexible) {
      return 'minmax(20%, 1fr)';
    }
    const length = Math.max(MIN_COLUMN_LENGTH, label.length, ...rows.map(({ cells }) => cells[index].length));
    return `minmax(0, ${Math.ceil(length * CHARACTER_WIDTH_POINTS)}pt)`;
  });
  return tracks.join(' ');
}

function renderRow(columns, { cells, className }) {
  const renderCell = (cell, index) => html`<div class="${columns[index].isNumeric && 'number'}">${cell}</div>`;
  return html`<div class="row ${className}">${cells.map(renderCell)}</div>`;
}

/**
 * A column is `{ label, isNumeric?, isFlexible? }`. A group is `{ heading?, rows, emptyText? }`, and a row
 * `{ cells, className? }`. Cells are strings, except in the flexible column. A heading shares a page with its first
 * row, and `closing` with the last row.
 */
export function renderTable({ columns, groups, closing }) {
  const blocks = groups.flatMap(({ heading, rows, emptyText }) => {
    const [firstRow, ...otherRows] = rows.map((row) => renderRow(columns, row));
    return [[heading, firstRow ?? html`<div class="empty-row secondary">${emptyText}</div>`], ...otherRows];
  });
  const renderBlock = (block, index) =>
    html`<div class="unbroken">${block} ${index === blocks.length - 1 && closing}</div>`;
  const gridTemplate = buildGridTemplate(
    columns,
    groups.flatMap(({ rows }) => rows),
  );
  const table = html`<table style="--columns: ${gridTemplate}">
    <thead>
      <tr>
        <td>${renderRow(columns, { cells: columns.map(({ label }) => label) })}</td>
      </tr>
    </thead>
    <tbody>
      <tr>
        <td>${blocks.map(renderBlock)}</td>
      </tr>
    </tbody>
  </table>`;
  return blocks.length <= MAX_UNBROKEN_ROW_COUNT
    ? html`<div class="table unbroken">${table}</div>`
    : html`<div class="table">
        <div class="header-clearance unbroken"></div>
        ${table}
      </div>`;
}

export function renderGroupHeading({ title, detail, valueText }) {
  return html`<div class="group-heading">
    <div><b>${title}</b> ${detail && html`<span class="secondary">· ${detail}</span>`}</div>
    <b class="number">${valueText}</b>
  </div>`;
}
