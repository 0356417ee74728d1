import { buildSearchText, splitSearchWords } from '@hoistbook/domain';
import { createSelector } from '@reduxjs/toolkit';

import { createSearchSelector } from './recordSearch';
import { selectTables } from './recordSelectors';
import { getRecord, listRecords } from './recordTable';

const selectJobTemplateTable = (state) => selectTables(state).jobTemplates;

export const selectJobTemplate = (state, templateId) => getRecord(selectJobTemplateTable(state), templateId);

/** Most used first, and then by name. */
export const selectJobTemplates = createSelector([selectJobTemplateTable], (table) =>
  listRecords(table).sort((left, right) => right.useCount - left.useCount || left.name.localeCompare(right.name)),
);

const selectSearchableTemplates = createSelector([selectJobTemplates], (templates) =>
  templates.map((template) => {
    const lineValues = template.lines.flatMap((line) => [line.description, line.partNumber]);
    return {
      template,
      nameText: buildSearchText([template.name]),
      searchText: buildSearchText([template.name, ...lineValues]),
    };
  }),
);

/** The saved jobs whose name matches, and then those that match with their lines. */
export const selectMatchingJobTemplates = createSearchSelector([selectSearchableTemplates], (entries, query) => {
  const words = splitSearchWords(query);
  const hasEveryWord = (text) => words.every((word) => text.includes(word));
  return entries
    .filter(({ searchText }) => hasEveryWord(searchText))
    .sort((left, right) => Number(hasEveryWord(right.nameText)) - Number(hasEveryWord(left.nameText)))
    .map(({ template }) => template);
});
