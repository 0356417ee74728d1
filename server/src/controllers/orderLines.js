import { diffLines } from '@hoistbook/domain';

import * as customerModel from '../models/customerModel.js';
import * as lineModel from '../models/lineModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import { sortByCreation } from '../models/orderQuery.js';

/** Resolves to the `pricing` that the rules of `domain` take for the lines of the order `orderId`. */
export async function loadPricing({ db, companyId, company }, orderId) {
  return { company, customer: await customerModel.findOrderTaxExemption(db, { companyId, orderId }) };
}

/**
 * Replaces the stored `order.lines` with `lines`, and resolves to the stored lines.
 * The caller resolves conflicts and updates shop supplies before, and also saves the order.
 */
export async function saveOrderLines({ db, companyId, syncVersion }, order, lines) {
  const { removedLines, changedLines, addedLines } = diffLines(order.lines, lines);
  const replacedLines = order.lines.filter((line) => changedLines.some(({ id }) => id === line.id));

  const [updatedLines, insertedLines] = await Promise.all([
    Promise.all(changedLines.map((line) => lineModel.updateLine(db, { ...line, companyId }))),
    Promise.all(addedLines.map((line) => lineModel.insertLine(db, { ...line, companyId }))),
    lineModel.deleteLines(db, { companyId, orderId: order.id, lineIds: removedLines.map(({ id }) => id) }),
    lineSuggestionModel.countLineUses(db, {
      companyId,
      addedLines: [...addedLines, ...changedLines],
      removedLines: [...removedLines, ...replacedLines],
      syncVersion,
    }),
  ]);
  const linesById = new Map([...order.lines, ...updatedLines, ...insertedLines].map((line) => [line.id, line]));
  for (const line of removedLines) {
    linesById.delete(line.id);
  }
  return sortByCreation([...linesById.values()]);
}
