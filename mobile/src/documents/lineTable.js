import {
  calculateLineAmount,
  calculateLineDiscount,
  calculateListAmount,
  compareAmounts,
  getUndiscountedPrice,
  groupLinesByJob,
  isFlatLabor,
  roundAmount,
} from '@hoistbook/domain';

import { LINE_KIND_LABELS, PART_CONDITION_LABELS } from '../constants/labels';
import { joinDetails } from '../utils/textFormat';
import { html, renderText } from './html';
import { renderGroupHeading, renderTable } from './table';

// A longer tax label prints only in the totals.
const MAX_COLUMN_TAX_LABEL_LENGTH = 10;
const EMPTY_GROUP = { rows: [], emptyText: 'No parts or labor yet' };

/** "Labor", "Part" or "Rebuilt part" */
export function formatLineType({ kind, partCondition, isShopSupplies }) {
  if (isShopSupplies) {
    return 'Supplies';
  }
  return kind === 'part' && partCondition ? `${PART_CONDITION_LABELS[partCondition]} part` : LINE_KIND_LABELS[kind];
}

export function renderLineName({ kind, description, partNumber }) {
  return [renderText(description), kind === 'part' && partNumber && html` · ${renderText(partNumber)}`];
}

/** "$200.00 less $20.00 discount · $90.00 each", or null without a discount. */
function formatDiscount(line, { formatAmount }) {
  const discount = calculateLineDiscount(line);
  if (compareAmounts(discount, 0) <= 0) {
    return null;
  }
  const showsUnitPrice =
    compareAmounts(line.qty, 1) !== 0 && compareAmounts(roundAmount(line.unitPrice), line.unitPrice) === 0;
  return joinDetails(
    `${formatAmount(calculateListAmount(line))} less ${formatAmount(discount)} discount`,
    showsUnitPrice && `${formatAmount(line.unitPrice)} each`,
  );
}

function buildRow(line, format) {
  const remarks = [formatDiscount(line, format), line.remark].filter(Boolean);
  const description = [
    renderLineName(line),
    line.isDeclined && html`<h2>Declined</h2>`,
    remarks.map((remark) => html`<div class="secondary">${remark}</div>`),
  ];
  return {
    className: line.isDeclined && 'declined',
    cells: [
      description,
      formatLineType(line),
      isFlatLabor(line) ? 'Flat' : format.formatNumber(line.qty),
      format.formatAmount(getUndiscountedPrice(line)),
      format.formatPercent(line.taxRate),
      format.formatAmount(calculateLineAmount(line)),
    ],
  };
}

/**
 * Renders `sections`, each `{ lines, detail? }`, by job. `detail` follows the name of each of its jobs. A line can have
 * a `remark` and `isDeclined`. `closing` shares a page with the last line.
 */
export function renderLineTable({ snapshot: { taxLabel }, format }, { sections, closing }) {
  const jobs = sections.flatMap(({ lines, detail }) => groupLinesByJob(lines).map((job) => ({ ...job, detail })));
  const hasHeadings = jobs.some((job) => job.jobName || job.detail);
  const looseLinesTitle = jobs.some((job) => job.jobName) ? 'Other items' : 'Parts and labor';
  const groups = jobs.map((job) => ({
    heading:
      hasHeadings &&
      renderGroupHeading({
        title: renderText(job.jobName ?? looseLinesTitle),
        detail: job.detail,
        valueText: format.formatAmount(job.subtotal),
      }),
    rows: job.lines.map((line) => buildRow(line, format)),
  }));
  const columns = [
    { label: 'Description', isFlexible: true },
    { label: 'Type' },
    { label: 'Qty', isNumeric: true },
    { label: 'Unit price', isNumeric: true },
    { label: taxLabel.length > MAX_COLUMN_TAX_LABEL_LENGTH ? 'Tax' : taxLabel, isNumeric: true },
    { label: 'Amount', isNumeric: true },
  ];
  return renderTable({ columns, groups: groups.length > 0 ? groups : [EMPTY_GROUP], closing });
}
