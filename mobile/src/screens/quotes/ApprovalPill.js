import { getApprovalStates, listApprovedWork } from '@hoistbook/domain';

import Pill from '../../components/Pill';

/** Several lines show the first of these states that one of them has. */
const STATE_DISPLAY = {
  unapproved: { label: 'Not approved yet', tone: 'warning' },
  rejected: { label: 'Declined', tone: 'danger' },
  approved: { label: 'Approved', tone: 'success' },
};

/** The approval state of `lines`, which are a job or one line of `order`. It renders nothing before the first quote. */
export default function ApprovalPill({ order, lines }) {
  const states = getApprovalStates(order);
  const workLines = lines.filter((line) => !line.isShopSupplies);
  const state = Object.keys(STATE_DISPLAY).find((name) => workLines.some((line) => states.get(line.id) === name));
  if (!state) {
    return null;
  }
  const isPartlyApproved =
    state !== 'approved' && listApprovedWork(order).some(({ id }) => workLines.some((line) => line.id === id));
  return isPartlyApproved ? <Pill label="Partly approved" tone="warning" /> : <Pill {...STATE_DISPLAY[state]} />;
}
