import { groupLinesByJob, isFlatLabor, isJobInDescription, isSameWork } from '@hoistbook/domain';

import { formatShortDate } from '../../utils/dateFormat';
import { formatCount, formatMoney, formatPercent } from '../../utils/numberFormat';
import { capitalizeText, joinDetails } from '../../utils/textFormat';
import { formatLineQuantity } from '../lines/lineDisplay';

const MAX_NAMED_ITEM_COUNT = 2;

/** Names a line apart from its job. Two jobs can have lines with the same description. */
export function formatLineTitle({ jobName, description }) {
  return jobName && !isJobInDescription({ jobName, description }) ? `${description} (${jobName})` : description;
}

/** Returns `{ key, title, lines }` for each job with several of `lines`, and for each other line. */
export function listWorkItems(lines) {
  return groupLinesByJob(lines).flatMap((group) =>
    group.jobName && group.lines.length > 1
      ? [{ key: group.jobName, title: group.jobName, lines: group.lines }]
      : group.lines.map((line) => ({ key: line.id, title: formatLineTitle(line), lines: [line] })),
  );
}

/** Names the jobs and loose lines of `lines`, as in "Water pump, Wiper blades and 2 more". */
export function summarizeWork(lines) {
  const titles = listWorkItems(lines).map((item) => item.title);
  const namedTitles = titles.slice(0, MAX_NAMED_ITEM_COUNT).join(', ');
  const remainingCount = titles.length - MAX_NAMED_ITEM_COUNT;
  return remainingCount > 0 ? `${namedTitles} and ${remainingCount} more` : namedTitles;
}

/** Formats the price after any discount: "2 × $100.00", "1.5 h × $120.00", or a flat price alone. */
export function formatChargedPrice(line, currency) {
  const priceText = formatMoney(line.unitPrice, currency);
  return isFlatLabor(line) ? priceText : `${formatLineQuantity(line)}\u00a0×\u00a0${priceText}`;
}

/** Describes how `line` differs from its `earlierLine`, as in "4 × $100.00 instead of 2 × $100.00". */
export function describeLineChange(line, earlierLine, currency) {
  function describeVersion(version) {
    const workText = [version.partCondition, `“${version.description}”`].filter(Boolean).join(' ');
    return [
      !isSameWork(line, earlierLine) && `${workText} at`,
      formatChargedPrice(version, currency),
      line.taxRate !== earlierLine.taxRate && `plus ${formatPercent(version.taxRate)} tax`,
    ]
      .filter(Boolean)
      .join(' ');
  }
  return `${describeVersion(line)} instead of ${describeVersion(earlierLine)}`;
}

/** Returns "3 lines · declined Aug 14", or for one line its quantity when that is not 1. */
export function describeDeclinedLines(lines) {
  const [line] = lines;
  const sizeText =
    lines.length > 1 ? formatCount(lines.length, 'line') : Number(line.qty) !== 1 && `× ${formatLineQuantity(line)}`;
  return capitalizeText(joinDetails(sizeText, `declined ${formatShortDate(line.declinedAt)}`));
}
