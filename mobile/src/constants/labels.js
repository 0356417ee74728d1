export const ORDER_STATUS_DISPLAY = {
  received: { label: 'Received', tone: 'neutral' },
  diagnosing: { label: 'Diagnosing', tone: 'purple' },
  awaiting_approval: { label: 'Awaiting approval', tone: 'warning' },
  in_progress: { label: 'In progress', tone: 'info' },
  ready: { label: 'Ready', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'dark' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const ROLE_LABELS = { owner: 'Owner', manager: 'Manager', staff: 'Technician' };

export const PLAN_LABELS = { none: 'No plan yet', basic: 'Basic', pro: 'Pro' };

export const LINE_KIND_LABELS = { part: 'Part', labor: 'Labor' };

export const PART_CONDITION_LABELS = { new: 'New', used: 'Used', rebuilt: 'Rebuilt' };

export const PAYMENT_METHOD_LABELS = { cash: 'Cash', card: 'Card', transfer: 'Transfer', other: 'Other' };

export const APPROVAL_METHOD_LABELS = { in_person: 'In person', phone: 'By phone', message: 'By message' };

/** By the keys of `groupBalancesByAge`. */
export const BALANCE_AGE_LABELS = {
  upTo30: 'Up to 30 days',
  upTo60: '31 to 60 days',
  upTo90: '61 to 90 days',
  over90: 'Over 90 days',
  overpaid: 'Overpaid',
};
