import {
  getApprovalStates,
  groupLinesByJob,
  listApprovedWork,
  listJobLines,
  listUnapprovedLines,
  matchQuotedLines,
} from '@hoistbook/domain';

import { formatNumber } from '../../utils/numberFormat';
import { formatLineTitle } from '../quotes/workDisplay';

const TITLES_BY_STATE = {
  rejected: 'The customer said no. Don’t start.',
  unapproved: 'Not approved yet. Don’t start.',
};

/** `approvedLine` is the smaller version of `line` that may be done, if there is one. */
function formatLineName(line, approvedLine) {
  const title = formatLineTitle(line);
  if (!approvedLine) {
    return title;
  }
  const unit = line.kind === 'labor' ? ' h' : '';
  return Number(line.qty) > Number(approvedLine.qty)
    ? `${title}, more than ${formatNumber(approvedLine.qty)}${unit}`
    : `${title}, at a higher price`;
}

/** Names a job that waits as a whole, and otherwise each of its waiting `lines`. */
function listNames(order, lines) {
  const approvedVersions = matchQuotedLines(order.lines, listApprovedWork(order));
  const isWhollyWaiting = (line) => lines.includes(line) && !approvedVersions.has(line.id);
  return groupLinesByJob(lines).flatMap((job) =>
    job.jobName && listJobLines(order.lines, job.jobName).every(isWhollyWaiting)
      ? [job.jobName]
      : job.lines.map((line) => formatLineName(line, approvedVersions.get(line.id))),
  );
}

/** Returns `{ title, names }` for the order's rejected work and for its unapproved work, where it has any. */
export function listWaitingWork(order) {
  const states = getApprovalStates(order);
  const waitingLines = listUnapprovedLines(order);
  return Object.entries(TITLES_BY_STATE)
    .map(([state, title]) => ({
      title,
      names: listNames(
        order,
        waitingLines.filter((line) => states.get(line.id) === state),
      ),
    }))
    .filter(({ names }) => names.length > 0);
}
