export const INPUT_LIMITS = {
  jsonBodyBytes: 256 * 1024,
  writesPerMinute: 1000,
  nameLength: 200,
  descriptionLength: 1000,
  longTextLength: 5000,
  linesPerOrder: 200,
  qty: '99999.999',
  amount: '999999999.99',
  mileage: 9_999_999,
};

export const LINE_LIMIT_MESSAGE = `An order can have at most ${INPUT_LIMITS.linesPerOrder} lines.`;
