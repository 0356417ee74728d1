export const OPEN_STATUSES = ['received', 'diagnosing', 'awaiting_approval', 'in_progress', 'ready'];
export const STATUS_FLOW = [...OPEN_STATUSES, 'delivered'];
export const ORDER_STATUSES = [...STATUS_FLOW, 'cancelled'];

export const APPROVAL_METHODS = ['in_person', 'phone', 'message'];

export const PAYMENT_METHODS = ['cash', 'card', 'transfer', 'other'];
