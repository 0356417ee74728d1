export function buildLine(fields) {
  return { id: 'line-1', kind: 'part', description: 'Pads', qty: '1', unitPrice: '100.00', taxRate: '0', ...fields };
}

export function buildOrder(fields) {
  return {
    status: 'received',
    assignedTo: null,
    lines: [],
    quotes: [],
    receipts: [],
    payments: [],
    credits: [],
    events: [],
    ...fields,
  };
}
