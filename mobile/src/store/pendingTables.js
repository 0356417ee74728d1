import { OPERATIONS } from './operations';
import { createTablesEditor } from './recordTable';

export function applyEntries(tables, entries, { company, userId }) {
  const editor = createTablesEditor(tables);
  for (const { type, payload, updatedAt } of entries) {
    OPERATIONS[type].applyWrite(editor, payload, { updatedAt, company, userId });
  }
  return editor.tables;
}

/**
 * Returns a function that applies the waiting `entries` to the cached `tables`. After a save it applies only the new
 * entries to its previous result, so that the cost of a save does not grow with the outbox.
 */
export function createPendingTablesBuilder() {
  let previous = {};

  return (tables, entries, company, userId, revision) => {
    const canContinue =
      previous.tables === tables &&
      previous.company === company &&
      previous.revision === revision &&
      previous.entries.length <= entries.length;
    const result = canContinue
      ? applyEntries(previous.result, entries.slice(previous.entries.length), { company, userId })
      : applyEntries(tables, entries, { company, userId });
    previous = { tables, entries, revision, company, result };
    return result;
  };
}
