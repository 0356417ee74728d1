export const INPUT_LIMITS = {
  jsonBodyBytes: 256 * 1024,
  writesPerMinute: 1000,
  nameLength: 200,
  descriptionLength: 1000,
  longTextLength: 5000,
  linesPerOrder: 200,
  itemsPerOrder: { notes: 500, payments: 200, quotes: 50, receipts: 50, credits: 50 },
  orderBytes: 8 * 1024 * 1024,
  qty: '99999.999',
  amount: '999999999.99',
  mileage: 9_999_999,
};

export const LINE_LIMIT_MESSAGE = `An order can have at most ${INPUT_LIMITS.linesPerOrder} lines.`;
