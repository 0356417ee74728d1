import { OPERATIONS } from './operations';
import { createTablesEditor } from './recordTable';

/** An entry gets a new payload whenever its effect changes. */
function startsWithEntries(entries, prefixEntries) {
  return prefixEntries.every((entry, index) => entry.payload === entries[index]?.payload);
}

export function areEntriesEqual(entries, otherEntries) {
  return entries.length === otherEntries.length && startsWithEntries(entries, otherEntries);
}

function applyEntries(tables, entries, { company, userId }) {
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

  return (tables, entries, company, userId) => {
    const canContinue =
      previous.tables === tables && previous.company === company && startsWithEntries(entries, previous.entries);
    const result = canContinue
      ? applyEntries(previous.result, entries.slice(previous.entries.length), { company, userId })
      : applyEntries(tables, entries, { company, userId });
    previous = { tables, entries, company, result };
    return result;
  };
}
