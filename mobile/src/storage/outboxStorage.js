// The entries of one batch are one value, at `<userId>/outbox/<batchId>`. So a save is stored whole or not at all.

import * as z from 'zod';

import { OPERATIONS } from '../store/operations';
import { outboxChanged } from '../store/outboxSlice';
import { selectUserId } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { readStoredItems, serializeValue } from './storedValues';

const buildBatchKey = (userId, batchId) => `${userId}/outbox/${batchId}`;

const entrySchema = z.looseObject({
  id: z.string(),
  sequence: z.number(),
  type: z.enum(Object.keys(OPERATIONS)),
  payload: z.looseObject({}),
  updatedAt: z.iso.datetime(),
});

/** Resolves to `{ items, unreadableValues }`. An unreadable batch does not block the others. */
export async function readEntries(services, userId) {
  const result = await readStoredItems(services, {
    prefix: buildBatchKey(userId, ''),
    formatName: 'outbox',
    itemSchema: entrySchema,
  });
  result.items.sort((left, right) => left.sequence - right.sequence);
  return result;
}

function subtractEntries(entries, otherEntries) {
  const otherEntrySet = new Set(otherEntries);
  return entries.filter((entry) => !otherEntrySet.has(entry));
}

/** Newest first: after an interruption, a fix to an entry is still listed and can be repeated for the later ones. */
function listChangedEntries(previousEntries, entries) {
  // A save only appends, so this comparison by index leaves nothing to subtract.
  const movedEntries = previousEntries.filter((entry, index) => entry !== entries[index]);
  const newEntries = entries.filter((entry, index) => entry !== previousEntries[index]);
  const changedEntries = [...subtractEntries(movedEntries, newEntries), ...subtractEntries(newEntries, movedEntries)];
  return changedEntries.sort((left, right) => right.sequence - left.sequence);
}

async function storeEntries(storage, { userId, previousEntries, entries }) {
  const batchesById = new Map(listChangedEntries(previousEntries, entries).map(({ batchId }) => [batchId, []]));
  for (const entry of entries) {
    batchesById.get(entry.batchId)?.push(entry);
  }
  for (const [batchId, batch] of batchesById) {
    const key = buildBatchKey(userId, batchId);
    await (batch.length > 0 ? storage.setItem(key, serializeValue(batch, 'outbox')) : storage.removeItem(key));
  }
}

/**
 * Replaces the outbox with `getEntries(state)`, first in storage and then in the store. Updates run one at a time.
 * When storage fails, the update rejects, unless `isStorageOptional` is set.
 */
export function updateOutbox(getEntries, { isStorageOptional = false } = {}) {
  return (dispatch, getState, { services: { storage }, enqueueOutboxTask }) => {
    const userId = selectUserId(getState());

    function assertUserIsSignedIn() {
      if (!userId || selectUserId(getState()) !== userId) {
        throw new AppError('unauthorized', `user ${userId} signed out during an outbox update`);
      }
    }

    return enqueueOutboxTask(async () => {
      assertUserIsSignedIn();
      const entries = getEntries(getState());
      try {
        await storeEntries(storage, { userId, previousEntries: getState().outbox, entries });
      } catch (error) {
        if (!isStorageOptional) {
          throw new AppError('storage_failed', `cannot store the outbox: ${error.message}`);
        }
      }
      assertUserIsSignedIn();
      // Immer does not traverse a frozen array.
      dispatch(outboxChanged(Object.freeze(entries)));
    });
  };
}
