// Entries store no dependencies. These functions find them by the ids in the payloads.

import { OPERATIONS } from './operations';

export function isCreate({ type }) {
  return OPERATIONS[type].kind === 'create';
}

export function refersToRecord({ payload }, recordId) {
  return Object.values(payload).includes(recordId);
}

/** An entry needs the creates of the records that it names. A status step also needs the order's earlier steps and answers. */
function dependsOnEntry(entry, parentEntry) {
  if (parentEntry.sequence >= entry.sequence) {
    return false;
  }
  if (isCreate(parentEntry)) {
    return refersToRecord(entry, parentEntry.payload.id);
  }
  const isNextStep = entry.type === 'changeStatus' && ['changeStatus', 'answerQuote'].includes(parentEntry.type);
  return isNextStep && entry.payload.orderId === parentEntry.payload.orderId;
}

/** True when `entry` depends on one of `entries`. */
export function hasParentEntry(entries, entry) {
  return entries.some((parentEntry) => dependsOnEntry(entry, parentEntry));
}

/** Returns `rootEntry`, followed by those of `entries` that cannot sync without it. */
export function listEntryWithDependents(entries, rootEntry) {
  const linkedEntries = [rootEntry];
  for (const entry of entries) {
    if (hasParentEntry(linkedEntries, entry)) {
      linkedEntries.push(entry);
    }
  }
  return linkedEntries;
}
