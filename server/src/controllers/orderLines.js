import { applyShopSupplies, diffLines } from '@hoistbook/domain';

import * as customerModel from '../models/customerModel.js';
import * as lineModel from '../models/lineModel.js';
import * as lineSuggestionModel from '../models/lineSuggestionModel.js';
import { sortByCreation } from '../models/orderQuery.js';

/** Resolves to the `pricing` that the rules of `domain` take for the lines of `order`. */
export async function loadPricing({ db, companyId, company }, { customerId }) {
  return { company, customer: await customerModel.findCustomer(db, { companyId, customerId }) };
}

/**
 * Replaces the stored `order.lines` with `nextLines`, after updating shop supplies, and resolves to the stored lines.
 * The caller resolves conflicts before, and recalculates the order after. `context.pricing` is optional.
 */
export async function saveOrderLines(context, order, nextLines) {
  const { db, companyId, writtenAt, syncVersion } = context;
  const pricing = context.pricing ?? (await loadPricing(context, order));
  const { lines } = applyShopSupplies(pricing, { ...order, lines: nextLines }, writtenAt);
  const { removedLines, changedLines, addedLines } = diffLines(order.lines, lines);
  const replacedLines = order.lines.filter((line) => changedLines.some(({ id }) => id === line.id));

  if (removedLines.length > 0) {
    await lineModel.deleteLines(db, { companyId, orderId: order.id, lineIds: removedLines.map(({ id }) => id) });
  }
  const linesById = new Map(order.lines.map((line) => [line.id, line]));
  for (const line of removedLines) {
    linesById.delete(line.id);
  }
  for (const line of changedLines) {
    linesById.set(line.id, await lineModel.updateLine(db, { ...line, companyId }));
  }
  for (const line of addedLines) {
    linesById.set(line.id, await lineModel.insertLine(db, { ...line, companyId }));
  }
  await lineSuggestionModel.countLineUses(db, {
    companyId,
    addedLines: [...addedLines, ...changedLines],
    removedLines: [...removedLines, ...replacedLines],
    syncVersion,
  });
  return sortByCreation([...linesById.values()]);
}
