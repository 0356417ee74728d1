const MAX_INSERTION_COUNT = 10;

/**
 * Returns `sortRecords(records)`, which sorts by `compareRecords`. It reuses its previous result and inserts only the
 * records that are new objects, so that a save does not sort a large table again.
 */
export function createIncrementalSort(compareRecords) {
  let sortedRecords = [];

  return (records) => {
    const addedRecords = new Set(records);
    sortedRecords = sortedRecords.filter((record) => addedRecords.delete(record));
    if (addedRecords.size > MAX_INSERTION_COUNT) {
      sortedRecords = [...records].sort(compareRecords);
      return sortedRecords;
    }
    for (const addedRecord of addedRecords) {
      const previousIndex = sortedRecords.findLastIndex((record) => compareRecords(record, addedRecord) < 0);
      sortedRecords.splice(previousIndex + 1, 0, addedRecord);
    }
    return sortedRecords;
  };
}
