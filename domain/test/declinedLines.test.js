import assert from 'node:assert/strict';
import { test } from 'node:test';

import { changeDismissedLines, listDeclinedLines, listOfferedLines } from '../src/index.js';
import { addLines, answerQuote, approveOrder, editLine, rejectOrder, sendQuote } from './support/quoteSteps.js';
import { buildLine, buildOrder } from './support/records.js';

const PADS = buildLine({ id: 'pads', description: 'Pads' });
const WIPERS = buildLine({ id: 'wipers', description: 'Wiper blades' });
const LATER_WIPERS = buildLine({ id: 'later-wipers', description: 'wiper-blades' });
const JANUARY = '2027-01-10T10:00:00.000Z';
const FEBRUARY = '2027-02-10T10:00:00.000Z';
const MARCH = '2027-03-10T10:00:00.000Z';

function buildAcceptedQuote({ lines, declinedLineIds = [], time = FEBRUARY }) {
  return { status: 'accepted', lines, declinedLineIds, dismissedLineIds: [], updatedAt: time };
}

function buildRejectedQuote({ lines, time = FEBRUARY }) {
  return { status: 'rejected', lines, declinedLineIds: [], dismissedLineIds: [], updatedAt: time };
}

function buildOrderWithDeclinedWipers(fields) {
  const quote = buildAcceptedQuote({ lines: [PADS, WIPERS], declinedLineIds: ['wipers'] });
  return buildOrder({ lines: [PADS], quotes: [quote], ...fields });
}

function listDeclinedIds(...orders) {
  return listDeclinedLines(orders).map((line) => line.id);
}

test('a line that was declined on an accepted quote is listed', () => {
  assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedWipers()), ['wipers']);
});

test('every line of a rejected first quote is listed', () => {
  const order = buildOrder({ lines: [PADS, WIPERS], quotes: [buildRejectedQuote({ lines: [PADS, WIPERS] })] });

  assert.deepEqual(listDeclinedIds(order), ['pads', 'wipers']);
});

test('an unanswered quote lists nothing', () => {
  assert.deepEqual(listDeclinedIds(buildOrder({ quotes: [{ status: 'sent', lines: [PADS] }] })), []);
});

test('a rejected revision lists only the lines that it added to the approval', () => {
  const quotes = [buildAcceptedQuote({ lines: [PADS] }), buildRejectedQuote({ lines: [PADS, WIPERS], time: MARCH })];

  assert.deepEqual(listDeclinedIds(buildOrder({ quotes })), ['wipers']);
});

test('a rejected revision that raised a quantity lists the difference', () => {
  const revision = buildRejectedQuote({ lines: [{ ...PADS, qty: '2.5' }], time: MARCH });

  const [line] = listDeclinedLines([buildOrder({ quotes: [buildAcceptedQuote({ lines: [PADS] }), revision] })]);

  assert.equal(line.qty, '1.5');
});

test('rejected work that is approved on a revision is no longer listed', () => {
  const quotes = [buildRejectedQuote({ lines: [PADS, WIPERS] }), buildAcceptedQuote({ lines: [PADS], time: MARCH })];

  assert.deepEqual(listDeclinedIds(buildOrder({ quotes })), ['wipers']);
});

test('work that was delivered later is no longer listed, however its description was typed', () => {
  const laterOrder = buildOrder({ status: 'delivered', closedAt: MARCH, lines: [LATER_WIPERS] });

  assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedWipers(), laterOrder), []);
});

test('the same work at an earlier visit does not settle a declined line', () => {
  const earlierOrder = buildOrder({ status: 'delivered', closedAt: JANUARY, lines: [{ ...WIPERS, id: 'earlier' }] });

  assert.deepEqual(listDeclinedIds(earlierOrder, buildOrderWithDeclinedWipers()), ['wipers']);
});

test('an approval on an order that was then cancelled does not settle a declined line', () => {
  const quotes = [buildAcceptedQuote({ lines: [LATER_WIPERS], time: MARCH })];
  const cancelledOrder = buildOrder({ status: 'cancelled', lines: [LATER_WIPERS], quotes });

  assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedWipers(), cancelledOrder), ['wipers']);
});

test('delivering one of two identical lines does not settle the declined one', () => {
  const otherWipers = { ...WIPERS, id: 'other-wipers' };
  const quotes = [buildAcceptedQuote({ lines: [otherWipers, WIPERS], declinedLineIds: ['wipers'] })];
  const order = buildOrder({ status: 'delivered', closedAt: MARCH, lines: [otherWipers], quotes });

  assert.deepEqual(listDeclinedIds(order), ['wipers']);
});

test('work that was declined twice is listed once, for the newer quote', () => {
  const laterOrder = buildOrder({ quotes: [buildRejectedQuote({ lines: [LATER_WIPERS], time: MARCH })] });

  assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedWipers(), laterOrder), ['later-wipers']);
});

/** 1 of "Pads" is approved, and an increase to 3 is declined. */
function buildOrderWithDeclinedIncrease() {
  return approveOrder(editLine(approveOrder(buildOrder({ lines: [PADS] })), 'pads', { qty: '3' }), ['pads']);
}

test('a declined increase is listed with the added quantity after the approved one is delivered', () => {
  const order = { ...buildOrderWithDeclinedIncrease(), status: 'delivered', closedAt: MARCH };

  assert.deepEqual(
    listDeclinedLines([order]).map((line) => line.qty),
    ['2'],
  );
});

test('a declined increase that a later revision approves is no longer listed', () => {
  const order = approveOrder(editLine(buildOrderWithDeclinedIncrease(), 'pads', { qty: '3' }));

  assert.deepEqual(listDeclinedIds(order), []);
});

test('an increase that is declined twice is listed once', () => {
  const order = rejectOrder(editLine(buildOrderWithDeclinedIncrease(), 'pads', { qty: '3' }));

  assert.deepEqual(listDeclinedIds(order), ['pads']);
});

test('shop supplies are not declined work', () => {
  const supplies = buildLine({ id: 'supplies', description: 'Shop supplies', isShopSupplies: true });

  assert.deepEqual(listDeclinedIds(rejectOrder(buildOrder({ lines: [PADS, supplies] }))), ['pads']);
});

test('dismissing work that was declined twice does not list the older refusal', () => {
  const dismissal = { lineIds: ['later-wipers'], isDismissed: true };
  const quote = changeDismissedLines(buildRejectedQuote({ lines: [LATER_WIPERS], time: MARCH }), dismissal);

  assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedWipers(), buildOrder({ quotes: [quote] })), []);
});

function listOfferedIds(order, newLines = []) {
  return listOfferedLines(listDeclinedLines([order]), { openOrders: [order], newLines }).map((line) => line.id);
}

test('a declined increase is offered on its own order', () => {
  assert.deepEqual(listOfferedIds(buildOrderWithDeclinedIncrease()), ['pads']);
});

test('rejected lines are not offered while they are on an open order', () => {
  assert.deepEqual(listOfferedIds(rejectOrder(buildOrder({ lines: [PADS] }))), []);
});

test('declined work is not offered once it is added to an open order', () => {
  assert.deepEqual(listOfferedIds(addLines(buildOrderWithDeclinedWipers(), LATER_WIPERS)), []);
});

test('declined work is not offered when the new order gets it anyway', () => {
  assert.deepEqual(listOfferedIds(buildOrderWithDeclinedWipers(), [{ ...WIPERS, id: undefined }]), []);
});

const REAR_PADS = { ...PADS, id: 'rear-pads', jobName: 'Rear brakes' };
const FRONT_PADS = { ...PADS, id: 'front-pads', jobName: 'Front brakes' };

function buildOrderWithDeclinedRearPads() {
  return approveOrder(buildOrder({ lines: [WIPERS, REAR_PADS] }), ['rear-pads']);
}

for (const [jobName, expectedIds] of [
  ['Front brakes', ['rear-pads']],
  ['rear-brakes', []],
  [null, ['rear-pads']],
]) {
  test(`delivering the same description with jobName ${jobName} leaves ${expectedIds.length} declined lines`, () => {
    const laterOrder = buildOrder({ status: 'delivered', closedAt: MARCH, lines: [{ ...PADS, jobName }] });

    assert.deepEqual(listDeclinedIds(buildOrderWithDeclinedRearPads(), laterOrder), expectedIds);
  });
}

test('a declined line is offered while another job has a line with its description', () => {
  assert.deepEqual(listOfferedIds(addLines(buildOrderWithDeclinedRearPads(), FRONT_PADS)), ['rear-pads']);
});

test('rejected work is listed under the name that its job was given afterwards', () => {
  const order = editLine(rejectOrder(buildOrder({ lines: [REAR_PADS] })), 'rear-pads', { jobName: 'Rear axle' });

  assert.equal(listDeclinedLines([order])[0].jobName, 'Rear axle');
});

for (const [description, expectedIds] of [
  ['Labor', ['declined']],
  ['Rear brake labor', []],
]) {
  test(`a loose "${description}" leaves ${expectedIds.length} such lines of the declined job "Rear brakes" on offer`, () => {
    const looseLine = buildLine({ id: 'loose', kind: 'labor', description });
    const lines = [WIPERS, { ...looseLine, id: 'declined', jobName: 'Rear brakes' }];

    const order = addLines(approveOrder(buildOrder({ lines }), ['declined']), looseLine);

    assert.deepEqual(listOfferedIds(order), expectedIds);
  });
}

test('a declined part has the cost that it got after its quote was sent', () => {
  const sentOrder = editLine(sendQuote(buildOrder({ lines: [PADS, WIPERS] })), 'wipers', { unitCost: '12.50' });

  const order = answerQuote(sentOrder, { declinedLineIds: ['wipers'] });

  assert.equal(listDeclinedLines([order])[0].unitCost, '12.50');
});

test('a rejected part has the cost that it got afterwards', () => {
  const order = editLine(rejectOrder(buildOrder({ lines: [PADS] })), 'pads', { unitCost: '41.37' });

  assert.equal(listDeclinedLines([order])[0].unitCost, '41.37');
});
