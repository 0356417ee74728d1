import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  calculateApprovedTotal,
  calculateTotals,
  findDeclineError,
  findLatestQuote,
  getApprovalStates,
  listApprovedLines,
  listLineDifferences,
  pickFields,
} from '../src/index.js';
import { addLines, answerQuote, editLine, removeLine, sendQuote } from './support/quoteSteps.js';
import { buildLine, buildOrder } from './support/records.js';

const VALUE_ARBITRARIES = {
  qty: fc.constantFrom('1', '2', '4'),
  unitPrice: fc.constantFrom('10.00', '50.00', '100.00'),
  taxRate: fc.constantFrom('0', '0.1'),
};

const stepArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('add'),
    values: fc.record({ ...VALUE_ARBITRARIES, kind: fc.constantFrom('part', 'labor') }),
  }),
  fc.record({
    type: fc.constant('edit'),
    lineIndex: fc.nat(),
    values: fc.record(VALUE_ARBITRARIES, { requiredKeys: [] }),
  }),
  fc.record({ type: fc.constantFrom('describe', 'remove'), lineIndex: fc.nat() }),
  { weight: 2, arbitrary: fc.constant({ type: 'send' }) },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('accept'), declinedIndexes: fc.subarray([0, 1, 2, 3], { maxLength: 2 }) }),
  },
  fc.constant({ type: 'reject' }),
);

const getTotal = (line) => Number(calculateTotals([line]).total);
const pickTerms = (line) => pickFields(line, ['id', 'description', 'qty', 'unitPrice', 'taxRate']);

/** Updates `acceptedLines`, the test's own record of what the customer has said yes to. */
function acceptQuote({ order, acceptedLines }, { declinedIndexes }) {
  const quote = findLatestQuote(order);
  const declinedLineIds = quote.lines.filter((line, index) => declinedIndexes.includes(index)).map(({ id }) => id);
  if (findDeclineError({ order, quote, declinedLineIds })) {
    return { order, acceptedLines };
  }
  return {
    order: answerQuote(order, { declinedLineIds }),
    acceptedLines: quote.lines.flatMap((line) =>
      declinedLineIds.includes(line.id) ? acceptedLines.filter(({ id }) => id === line.id) : [line],
    ),
    isAnswerToCurrentLines: listLineDifferences(order.lines, quote.lines).length === 0,
  };
}

function changeOrder(order, { type, lineIndex, values }, stepIndex) {
  const lineId = order.lines[lineIndex % order.lines.length]?.id;
  const description = `Work ${stepIndex}`;
  switch (type) {
    case 'add':
      return addLines(order, buildLine({ id: `line-${stepIndex}`, description, ...values }));
    case 'edit':
      return editLine(order, lineId, values);
    case 'describe':
      return editLine(order, lineId, { description });
    case 'remove':
      return removeLine(order, lineId);
    case 'send':
      return order.lines.length > 0 ? sendQuote(order) : order;
    default:
      return answerQuote(order, { status: 'rejected' });
  }
}

function applyStep({ order, acceptedLines }, step, stepIndex) {
  if (['accept', 'reject'].includes(step.type) && findLatestQuote(order)?.status !== 'sent') {
    return { order, acceptedLines };
  }
  return step.type === 'accept'
    ? acceptQuote({ order, acceptedLines }, step)
    : { order: changeOrder(order, step, stepIndex), acceptedLines };
}

function assertAfterEveryStep(assertState) {
  const property = fc.property(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), (steps) => {
    let state = { order: buildOrder({ lines: [buildLine({ id: 'first' })] }), acceptedLines: [] };
    for (const [stepIndex, step] of steps.entries()) {
      state = applyStep(state, step, stepIndex);
      assertState(state);
    }
  });
  fc.assert(property, { numRuns: 300 });
}

function isWithinAcceptedLine(line, acceptedLine) {
  if (acceptedLine?.description !== line.description) {
    return false;
  }
  return line.kind === 'labor'
    ? getTotal(line) <= getTotal(acceptedLine)
    : Number(line.qty) <= Number(acceptedLine.qty) &&
        getTotal({ ...line, qty: '1' }) <= getTotal({ ...acceptedLine, qty: '1' });
}

test('after any edits, revisions and answers, the approved lines are exactly those that an answer accepted', () => {
  assertAfterEveryStep(({ order, acceptedLines }) => {
    assert.deepEqual(listApprovedLines(order).map(pickTerms), acceptedLines.map(pickTerms));
  });
});

test('a line is approved if and only if it asks for no more than an answer accepted', () => {
  assertAfterEveryStep(({ order, acceptedLines }) => {
    const states = getApprovalStates(order);
    for (const line of order.lines) {
      const acceptedLine = acceptedLines.find(({ id }) => id === line.id);
      assert.equal(states.get(line.id) === 'approved', isWithinAcceptedLine(line, acceptedLine));
    }
  });
});

test('an answer to the current lines leaves the order at the approved total', () => {
  assertAfterEveryStep(({ order, isAnswerToCurrentLines }) => {
    if (isAnswerToCurrentLines) {
      assert.equal(calculateTotals(order.lines).total, calculateApprovedTotal(order, findLatestQuote(order)));
    }
  });
});
