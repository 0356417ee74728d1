import { buildLineSuggestion, buildWorkKey, compareStrings, splitSearchWords } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { OPERATIONS } from '../../store/operations';
import { createSearchSelector } from '../../store/recordSearch';
import { selectTables, selectWaitingEntries } from '../../store/recordSelectors';
import { getRecord, listRecords } from '../../store/recordTable';

const compareCreationTimes = (left, right) => compareStrings(left.createdAt, right.createdAt);

const selectSyncedSuggestions = createSelector([(state) => state.cache.tables.lineSuggestions], (table) => {
  const suggestions = listRecords(table).filter(({ useCount }) => useCount > 0);
  return new Map(suggestions.map((suggestion) => [buildWorkKey(suggestion), suggestion]));
});

/** Lists the lines that the waiting writes add and remove. An edited line is in both lists. */
function listPendingLineChanges(entries, cachedOrderTable, orderTable) {
  const lineEntries = entries.filter(({ type }) => OPERATIONS[type].recordType === 'line');
  const lineIds = new Set(lineEntries.map(({ payload }) => payload.id));
  const orderIds = [...new Set(lineEntries.map(({ payload }) => payload.orderId))];
  const listLines = (table) =>
    orderIds
      .flatMap((orderId) => getRecord(table, orderId)?.lines ?? [])
      .filter((line) => lineIds.has(line.id) && !line.isShopSupplies);
  return { removedLines: listLines(cachedOrderTable), addedLines: listLines(orderTable).sort(compareCreationTimes) };
}

function findNewestLine(orderTable, { kind, description }) {
  return listRecords(orderTable)
    .flatMap((order) => order.lines.filter((line) => line.description === description && line.kind === kind))
    .sort(compareCreationTimes)
    .at(-1);
}

/** The server's suggestions with the waiting writes applied, most used first. */
const selectLineSuggestions = createSelector(
  [
    selectSyncedSuggestions,
    selectWaitingEntries,
    (state) => state.cache.tables.orders,
    (state) => selectTables(state).orders,
  ],
  (syncedSuggestions, entries, cachedOrderTable, orderTable) => {
    const suggestions = new Map(syncedSuggestions);
    const { removedLines, addedLines } = listPendingLineChanges(entries, cachedOrderTable, orderTable);
    for (const line of removedLines) {
      const suggestion = suggestions.get(buildWorkKey(line));
      if (suggestion?.lineId === line.id) {
        const newestLine = findNewestLine(orderTable, line);
        const useCount = newestLine ? suggestion.useCount - 1 : 0;
        suggestions.set(buildWorkKey(line), { ...(newestLine && buildLineSuggestion(newestLine)), useCount });
      } else if (suggestion) {
        suggestions.set(buildWorkKey(line), { ...suggestion, useCount: suggestion.useCount - 1 });
      }
    }
    for (const line of addedLines) {
      const suggestion = suggestions.get(buildWorkKey(line));
      const values = suggestion?.usedAt > line.createdAt ? suggestion : buildLineSuggestion(line);
      // A rate of 0 is never the own rate of a tax-exempt customer's line.
      const hasOwnTaxRate =
        values.hasOwnTaxRate || (suggestion?.taxRate === values.taxRate && suggestion.hasOwnTaxRate);
      suggestions.set(buildWorkKey(line), { ...values, hasOwnTaxRate, useCount: (suggestion?.useCount ?? 0) + 1 });
    }
    return [...suggestions.values()]
      .filter(({ useCount }) => useCount > 0)
      .sort((left, right) => right.useCount - left.useCount);
  },
);

/** The suggestions whose description or part number has every word of the query. */
export const selectMatchingSuggestions = createSearchSelector([selectLineSuggestions], (suggestions, query) => {
  const words = splitSearchWords(query);
  return suggestions.filter(({ searchText }) => words.every((word) => searchText.includes(word)));
});
