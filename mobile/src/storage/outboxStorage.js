// The entries of one batch are one value, at `<userId>/outbox/<batchId>`. So a save is stored whole or not at all.

import { outboxChanged } from '../store/outboxSlice';
import { selectUserId } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { listKeys, parseOptionalValue, serializeValue } from './storedValues';

const buildBatchKey = (userId, batchId) => `${userId}/outbox/${batchId}`;

/** A malformed batch stays in storage, and does not block the others. */
export async function readEntries(storage, userId) {
  const pairs = await storage.multiGet(await listKeys(storage, buildBatchKey(userId, '')));
  const entries = pairs.flatMap(([, text]) => parseOptionalValue(text) ?? []);
  return entries.sort((left, right) => left.sequence - right.sequence);
}

/** Newest first: after an interruption, a fix to an entry is still listed and can be repeated for the later ones. */
function listChangedBatchIds(previousEntries, entries) {
  const changedEntries = [
    ...previousEntries.filter((entry) => !entries.includes(entry)),
    ...entries.filter((entry) => !previousEntries.includes(entry)),
  ];
  changedEntries.sort((left, right) => right.sequence - left.sequence);
  return new Set(changedEntries.map((entry) => entry.batchId));
}

async function storeEntries(storage, { userId, previousEntries, entries }) {
  for (const batchId of listChangedBatchIds(previousEntries, entries)) {
    const key = buildBatchKey(userId, batchId);
    const batch = entries.filter((entry) => entry.batchId === batchId);
    await (batch.length > 0 ? storage.setItem(key, serializeValue(batch)) : storage.removeItem(key));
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
      dispatch(outboxChanged(entries));
    });
  };
}
