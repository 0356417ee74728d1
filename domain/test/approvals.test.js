import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  approvalSchema,
  calculateApprovedTotal,
  calculateUnapprovedAmount,
  findApprovalTimeError,
  findDeclineError,
  getApprovalStates,
  isQuoteRejected,
  listApprovals,
  listApprovedLines,
  listApprovedWork,
  listLineDifferences,
  listMissingApprovedLines,
  listUnapprovedLines,
  removeLineTax,
  splitQuoteTotal,
} from '../src/index.js';
import {
  addLines,
  answerQuote,
  approveOrder,
  editLine,
  rejectOrder,
  removeLine,
  sendQuote,
} from './support/quoteSteps.js';
import { buildLine, buildOrder } from './support/records.js';

const TIRES = buildLine({ id: 'tires', description: 'Tires', qty: '2', taxRate: '0.1' });
const ALIGNMENT = buildLine({ id: 'alignment', kind: 'labor', description: 'Alignment', unitPrice: '80.00' });
const SUPPLIES = buildLine({ id: 'supplies', description: 'Shop supplies', unitPrice: '20.00', isShopSupplies: true });

const buildApprovedOrder = (...lines) => approveOrder(buildOrder({ lines }));
const listStates = (order) => [...getApprovalStates(order).values()];

/** 2 tires are approved, and a revision asks for 4 tires and an alignment. */
function buildRevisedOrder() {
  return sendQuote(addLines(editLine(buildApprovedOrder(TIRES), 'tires', { qty: '4' }), ALIGNMENT));
}

function findLatestDeclineError(order, declinedLineIds) {
  return findDeclineError({ order, quote: order.quotes.at(-1), declinedLineIds });
}

test('declining an increase approves the earlier quantity and the accepted lines', () => {
  const order = answerQuote(buildRevisedOrder(), { declinedLineIds: ['tires'] });

  assert.equal(calculateApprovedTotal(order, order.quotes[1]), '300.00');
});

test('declining an increase returns the line to its approved values', () => {
  const order = answerQuote(buildRevisedOrder(), { declinedLineIds: ['tires'] });

  assert.equal(order.lines[0].qty, '2');
  assert.deepEqual(listStates(order), ['approved', 'approved']);
});

test('an unchanged approved line cannot be declined', () => {
  const order = sendQuote(addLines(buildApprovedOrder(TIRES), ALIGNMENT));

  assert.equal(findLatestDeclineError(order, ['tires']), 'Work that was approved before can’t be declined.');
});

test('everything that a revision asks for can be declined', () => {
  assert.equal(findLatestDeclineError(buildRevisedOrder(), ['tires', 'alignment']), null);
});

for (const [title, changes, expectedState, expectedAmount] of [
  ['a lower quantity', { qty: '1' }, 'approved', null],
  ['a lower price', { unitPrice: '90.00' }, 'approved', null],
  ['a job, a cost and a part number', { jobName: 'Wheels', unitCost: '60.00', partNumber: 'T-1' }, 'approved', null],
  ['another spelling', { description: 'TIRES' }, 'approved', null],
  ['the condition new', { partCondition: 'new' }, 'approved', null],
  ['a higher quantity', { qty: '4' }, 'unapproved', '220.00'],
  ['a higher price', { unitPrice: '110.00' }, 'unapproved', '22.00'],
  ['a higher tax rate', { taxRate: '0.2' }, 'unapproved', '20.00'],
  ['fewer parts at a higher price', { qty: '1', unitPrice: '150.00' }, 'unapproved', '55.00'],
  ['more parts at a lower price', { qty: '4', unitPrice: '40.00' }, 'unapproved', '88.00'],
  ['other work at the same price', { description: 'Wheels' }, 'unapproved', '220.00'],
  ['the condition used', { partCondition: 'used' }, 'unapproved', '220.00'],
]) {
  test(`an approved part is ${expectedState} after an edit to ${title}`, () => {
    const order = editLine(buildApprovedOrder(TIRES), 'tires', changes);

    assert.deepEqual([listStates(order), calculateUnapprovedAmount(order)], [[expectedState], expectedAmount]);
  });
}

test('approved labor stays approved with more hours for the same amount', () => {
  const order = editLine(buildApprovedOrder(ALIGNMENT), 'alignment', { qty: '2', unitPrice: '40.00' });

  assert.deepEqual(listStates(order), ['approved']);
});

test('removing approved work does not approve new work', () => {
  const order = addLines(removeLine(buildApprovedOrder(TIRES), 'tires'), ALIGNMENT);

  assert.equal(calculateUnapprovedAmount(order), '80.00');
});

test('an approved line that is removed and typed again twice is approved once', () => {
  const order = addLines(removeLine(buildApprovedOrder(TIRES), 'tires'), { ...TIRES, id: 'a' }, { ...TIRES, id: 'b' });

  assert.deepEqual(listStates(order), ['approved', 'unapproved']);
});

test('a job that replaces an approved one with the same descriptions is unapproved', () => {
  const approvedOrder = buildApprovedOrder({ ...TIRES, jobName: 'Front tires' });

  const order = addLines(removeLine(approvedOrder, 'tires'), { ...TIRES, id: 'rear', jobName: 'Rear tires' });

  assert.deepEqual(listStates(order), ['unapproved']);
});

test('an order without a quote has unquoted lines and no unapproved amount', () => {
  const order = buildOrder({ lines: [TIRES] });

  assert.deepEqual([listStates(order), calculateUnapprovedAmount(order)], [['unquoted'], null]);
});

test('a rejected first quote leaves all of its amount unapproved', () => {
  const order = rejectOrder(buildOrder({ lines: [TIRES] }));

  assert.deepEqual([isQuoteRejected(order), calculateUnapprovedAmount(order)], [true, '220.00']);
});

test('a rejected revision rejects only what it added', () => {
  const order = rejectOrder(addLines(buildApprovedOrder(TIRES), ALIGNMENT));

  assert.deepEqual([isQuoteRejected(order), listStates(order)], [false, ['approved', 'rejected']]);
});

test('a rejected line is unapproved again once it is on a new quote', () => {
  assert.deepEqual(listStates(sendQuote(rejectOrder(buildOrder({ lines: [TIRES] })))), ['unapproved']);
});

test('the approved work of an increased line has the approved quantity', () => {
  assert.deepEqual(
    listApprovedWork(buildRevisedOrder()).map(({ id, qty }) => [id, qty]),
    [['tires', '2']],
  );
});

test('an approved line names the quote that first approved it', () => {
  const order = approveOrder(addLines(buildApprovedOrder(TIRES), ALIGNMENT));

  assert.deepEqual(
    listApprovedLines(order).map((line) => line.quoteNumber),
    ['Q-1', 'Q-2'],
  );
});

test('listApprovals has every accepted quote, with the total after it', () => {
  const order = answerQuote(buildRevisedOrder(), { declinedLineIds: ['tires'] });

  assert.deepEqual(
    listApprovals(order).map((quote) => quote.approvedTotal),
    ['220.00', '300.00'],
  );
});

test('a declined line that was edited after the quote stays on the order as rejected', () => {
  const editedOrder = editLine(sendQuote(buildOrder({ lines: [TIRES, ALIGNMENT] })), 'tires', { unitPrice: '70.00' });

  const order = answerQuote(editedOrder, { declinedLineIds: ['tires'] });

  assert.deepEqual([order.lines[0].unitPrice, listStates(order)], ['70.00', ['rejected', 'approved']]);
});

test('an accepted line that was removed after the quote is listed as missing', () => {
  const order = answerQuote(removeLine(sendQuote(buildOrder({ lines: [TIRES, ALIGNMENT] })), 'tires'));

  assert.deepEqual(
    listMissingApprovedLines(order).map((line) => line.id),
    ['tires'],
  );
});

test('listLineDifferences lists changed, added and removed lines, but not shop supplies', () => {
  const moreTires = { ...TIRES, qty: '4' };
  const pads = buildLine();

  assert.deepEqual(listLineDifferences([moreTires, pads], [TIRES, ALIGNMENT, SUPPLIES]), [
    { line: moreTires, quotedLine: TIRES },
    { line: pads, quotedLine: undefined },
    { quotedLine: ALIGNMENT },
  ]);
});

/** The quote has labor for 80.00 and 400.00, and supplies of 10% with a cap of 20.00. */
function buildQuotedOrderWithSupplies() {
  const clutch = buildLine({ id: 'clutch', kind: 'labor', description: 'Clutch', unitPrice: '400.00' });
  return sendQuote(buildOrder({ lines: [ALIGNMENT, clutch, SUPPLIES] }), { suppliesRate: '0.1' });
}

for (const [declinedLineId, expectedTotal] of [
  ['clutch', '88.00'],
  ['alignment', '420.00'],
]) {
  test(`with capped shop supplies, declining the ${declinedLineId} approves ${expectedTotal}`, () => {
    const order = answerQuote(buildQuotedOrderWithSupplies(), { declinedLineIds: [declinedLineId] });

    assert.equal(calculateApprovedTotal(order, order.quotes[0]), expectedTotal);
  });
}

test('shop supplies cannot be declined by themselves', () => {
  assert.match(findLatestDeclineError(buildQuotedOrderWithSupplies(), ['supplies']), /^Shop supplies follow the labor/);
});

test('shop supplies that grow count in the unapproved amount, but not as unapproved work', () => {
  const order = editLine(answerQuote(buildQuotedOrderWithSupplies()), 'supplies', { unitPrice: '25.00' });

  assert.deepEqual([calculateUnapprovedAmount(order), listUnapprovedLines(order)], ['5.00', []]);
});

for (const [foundWorkAt, expected] of [
  ['2026-12-31T10:00:00.000Z', null],
  ['2027-01-02T10:00:00.000Z', '2027-01-02T10:00:00.000Z'],
]) {
  test(`a quote of January 1 changes a foundWorkAt of ${foundWorkAt} to ${expected}`, () => {
    assert.equal(sendQuote(buildOrder({ lines: [TIRES], foundWorkAt })).foundWorkAt, expected);
  });
}

for (const [approvedAt, expected] of [
  ['2027-01-08T08:59:00.000Z', 'Choose a time after the order was opened.'],
  ['2027-01-08T09:00:00.000Z', null],
  ['2027-01-08T12:01:00.000Z', 'Choose a time that has already passed.'],
]) {
  test(`at noon, an approval time of ${approvedAt} on an order of 09:00:30 is ${expected ? 'invalid' : 'valid'}`, () => {
    const order = { openedAt: '2027-01-08T09:00:30.000Z' };

    assert.equal(findApprovalTimeError({ order, approvedAt, writtenAt: '2027-01-08T12:00:00.000Z' }), expected);
  });
}

for (const [title, signaturePath, isValid] of [
  ['two strokes', 'M10 10L20.5 30M40 40L40 40', true],
  ['spaces and commas', 'M 10,10 L 20,30', true],
  ['markup', 'M1 1"/><b>', false],
  ['no initial M', 'L1 1', false],
  ['more than 12,000 characters', 'M1 1'.repeat(3001), false],
]) {
  test(`a signature with ${title} is ${isValid ? 'valid' : 'invalid'}`, () => {
    assert.equal(approvalSchema.shape.signaturePath.safeParse(signaturePath).success, isValid);
  });
}

test('a revision with more parts at a lower price asks for the added parts at that price', () => {
  const order = sendQuote(editLine(buildApprovedOrder(TIRES), 'tires', { qty: '3', unitPrice: '90.00' }));

  assert.deepEqual(splitQuoteTotal(order, order.quotes[1]), { earlierTotal: '198.00', askedAmount: '99.00' });
});

test('shop supplies lose their approval when all approved labor is replaced', () => {
  const otherLabor = { ...ALIGNMENT, id: 'rotation', description: 'Tire rotation' };

  const order = addLines(removeLine(buildApprovedOrder(ALIGNMENT, SUPPLIES), 'alignment'), otherLabor);

  assert.equal(calculateUnapprovedAmount(order), '100.00');
});

test('an approved part that was removed is listed with its cost', () => {
  const order = removeLine(buildApprovedOrder({ ...TIRES, unitCost: '60.00' }), 'tires');

  assert.equal(listMissingApprovedLines(order)[0].unitCost, '60.00');
});

test('declining a change to another part restores the cost of the approved one', () => {
  const approvedOrder = buildApprovedOrder({ ...TIRES, unitCost: '60.00' });

  const order = approveOrder(editLine(approvedOrder, 'tires', { description: 'Wheels', unitCost: '90.00' }), ['tires']);

  assert.equal(order.lines[0].unitCost, '60.00');
});

for (const [title, hasOwnTaxRate, expected] of [
  ['keeps a tax exemption', false, ['0', '200.00']],
  ['reverts a typed tax rate', true, ['0.1', '220.00']],
]) {
  test(`declining an increase ${title}`, () => {
    const changes = { qty: '4', taxRate: '0', hasOwnTaxRate };

    const order = approveOrder(editLine(buildApprovedOrder(TIRES), 'tires', changes), ['tires']);

    assert.deepEqual([order.lines[0].taxRate, calculateApprovedTotal(order, order.quotes[1])], expected);
  });
}

test('a tax exemption is not a difference from the quoted lines', () => {
  assert.deepEqual(listLineDifferences([removeLineTax(TIRES)], [TIRES]), []);
});
