// Entries store no dependencies. These functions find them by the ids in the payloads.

export function isCreate({ type }) {
  return type.startsWith('create');
}

export function refersToRecord({ payload }, recordId) {
  return Object.values(payload).includes(recordId);
}

function dependsOnEntry(entry, parentEntry) {
  return (
    isCreate(parentEntry) && parentEntry.sequence < entry.sequence && refersToRecord(entry, parentEntry.payload.id)
  );
}

/** True when an earlier one of `entries` creates a record that `entry` needs. */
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
