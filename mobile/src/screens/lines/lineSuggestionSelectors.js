import { completeLineValues, matchesSearchTerms, normalizeSearchValue, parseSearchTerms } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createSearchSelector } from '../../store/recordSearch';
import { selectWaitingEntries } from '../../store/recordSelectors';
import { listRecords } from '../../store/recordTable';
import { selectCompany } from '../../store/sessionSelectors';

const getSuggestionKey = ({ kind, searchText }) => `${kind}:${searchText}`;

/** The server's suggestions together with the lines that wait in the outbox, most used first. */
const selectLineSuggestions = createSelector(
  [(state) => state.cache.tables.lineSuggestions, selectWaitingEntries, selectCompany],
  (table, entries, company) => {
    const suggestionsByKey = new Map(
      listRecords(table).map((suggestion) => [getSuggestionKey(suggestion), suggestion]),
    );
    for (const { payload } of entries.filter((entry) => entry.type === 'createLine')) {
      const line = { ...payload, searchText: normalizeSearchValue(payload.description) };
      const useCount = (suggestionsByKey.get(getSuggestionKey(line))?.useCount ?? 0) + 1;
      suggestionsByKey.set(getSuggestionKey(line), { ...completeLineValues({ company }, line), useCount });
    }
    return [...suggestionsByKey.values()]
      .filter(({ useCount }) => useCount > 0)
      .sort((left, right) => right.useCount - left.useCount);
  },
);

export const selectMatchingSuggestions = createSearchSelector([selectLineSuggestions], (suggestions, query) => {
  const terms = parseSearchTerms(query);
  return suggestions.filter(({ searchText }) => matchesSearchTerms(searchText, terms));
});
