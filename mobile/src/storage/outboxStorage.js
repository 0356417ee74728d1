// The entries of one batch are one value, at `<userId>/outbox/<batchId>`. So a save is stored whole or not at all.

import * as z from 'zod';

import { OPERATIONS } from '../store/operations';
import { outboxChanged, outboxExtended } from '../store/outboxSlice';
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

/**
 * Maps the id of each changed batch to its entries. The newest comes first: after an interruption, a fix to an entry is
 * still listed and can be repeated for the later ones.
 */
function findChangedBatches(previousEntries, entries) {
  const changedEntries = [...subtractEntries(previousEntries, entries), ...subtractEntries(entries, previousEntries)];
  changedEntries.sort((left, right) => right.sequence - left.sequence);
  const batchesById = new Map(changedEntries.map(({ batchId }) => [batchId, []]));
  for (const entry of entries) {
    batchesById.get(entry.batchId)?.push(entry);
  }
  return batchesById;
}

async function storeBatches(storage, userId, batchesById) {
  for (const [batchId, batch] of batchesById) {
    const key = buildBatchKey(userId, batchId);
    await (batch.length > 0 ? storage.setItem(key, serializeValue(batch, 'outbox')) : storage.removeItem(key));
  }
}

/**
 * Stores the `batchesById` that `prepareUpdate(state)` returns, and then dispatches its optional `action`. Updates run one
 * at a time. When storage fails, the update rejects, unless `isStorageOptional` is set.
 */
function runUpdate(prepareUpdate, { isStorageOptional = false } = {}) {
  return (dispatch, getState, { services: { storage }, enqueueOutboxTask }) => {
    const userId = selectUserId(getState());

    function assertUserIsSignedIn() {
      if (!userId || selectUserId(getState()) !== userId) {
        throw new AppError('unauthorized', `user ${userId} signed out during an outbox update`);
      }
    }

    return enqueueOutboxTask(async () => {
      assertUserIsSignedIn();
      const { batchesById, action } = prepareUpdate(getState());
      try {
        await storeBatches(storage, userId, batchesById);
      } catch (error) {
        if (!isStorageOptional) {
          throw new AppError('storage_failed', `cannot store the outbox: ${error.message}`);
        }
      }
      assertUserIsSignedIn();
      if (action) {
        dispatch(action);
      }
    });
  };
}

/** Replaces the outbox with `getEntries(state)`. */
export function updateOutbox(getEntries, options) {
  return runUpdate((state) => {
    const entries = getEntries(state);
    return { batchesById: findChangedBatches(state.outbox, entries), action: outboxChanged(entries) };
  }, options);
}

/** Appends `buildEntries(state)`, which all have the id `batchId`. */
export function appendBatch(batchId, buildEntries) {
  return runUpdate((state) => {
    const batch = buildEntries(state);
    return { batchesById: new Map([[batchId, batch]]), action: outboxExtended(state.outbox.concat(batch)) };
  });
}

/** Stores `batch` without adding it to the running outbox, so that only the next launch reads it. An empty one removes it. */
export function storeInactiveBatch(batchId, batch, options) {
  return runUpdate(() => ({ batchesById: new Map([[batchId, batch]]) }), options);
}
