import { randomUUID } from 'expo-crypto';

import { updateOutbox } from '../storage/outboxStorage';
import { listEntryWithDependents } from '../store/entryLinks';
import { formatPlate } from '../utils/textFormat';
import { selectEntryRecord } from './entrySubject';
import { requeueEntries } from './requeueEntries';
import { synchronizeRecords } from './synchronizeRecords';

/** Returns the writes that add the deleted customer and vehicle of a rejected create again. */
export function selectMissingParentWrites(state, { parentWrites = [] }) {
  return parentWrites.filter((write) => !selectEntryRecord(state, write));
}

/** Adds the deleted parents of `rejectedEntry` again under new ids, and retries every entry that named the old ones. */
export function restoreParents(rejectedEntry) {
  return async (dispatch, getState) => {
    const parentWrites = selectMissingParentWrites(getState(), rejectedEntry);
    const newIdsByOldId = new Map(parentWrites.map(({ payload }) => [payload.id, randomUUID()]));
    const isAffected = ({ payload }) => Object.values(payload).some((value) => newIdsByOldId.has(value));
    const replaceIds = (entry) => JSON.parse(JSON.stringify(entry), (key, value) => newIdsByOldId.get(value) ?? value);

    function insertParents({ outbox }) {
      const affectedEntries = outbox.filter(isAffected);
      const [firstEntry] = affectedEntries;
      const parentEntries = parentWrites.map((write, index) => ({
        ...rejectedEntry,
        ...write,
        id: randomUUID(),
        batchId: firstEntry.batchId,
        sequence: firstEntry.sequence - 1 / (index + 2),
        parentWrites: undefined,
        subject: write.payload.name ?? formatPlate(write.payload),
        rejection: null,
      }));
      const retriedEntries = affectedEntries.flatMap((entry) => listEntryWithDependents(outbox, entry));
      return [...parentEntries, ...requeueEntries(outbox, retriedEntries)]
        .map((entry) => (isAffected(entry) ? replaceIds(entry) : entry))
        .sort((left, right) => left.sequence - right.sequence);
    }
    await dispatch(updateOutbox(insertParents));
    dispatch(synchronizeRecords());
  };
}
