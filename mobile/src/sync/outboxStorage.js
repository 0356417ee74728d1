// Each outbox entry has its own key. An entry reaches the store only after storage has it.

import { entriesRemoved, entriesSaved } from '../store/outboxSlice';
import { selectUserId } from '../store/sessionSelectors';
import { AppError } from '../utils/AppError';
import { listKeys, parseValue, serializeValue } from './storedValues';

const buildEntryKey = (userId, entryId) => `${userId}/outbox/${entryId}`;

export async function readEntries(storage, userId) {
  const pairs = await storage.multiGet(await listKeys(storage, buildEntryKey(userId, '')));
  return pairs.map(([, text]) => parseValue(text)).sort((left, right) => left.sequence - right.sequence);
}

/** Adds `entries`, or replaces those with the same ids. */
export function saveEntries(entries) {
  return async (dispatch, getState, { services: { storage } }) => {
    const userId = selectUserId(getState());
    try {
      await storage.multiSet(entries.map((entry) => [buildEntryKey(userId, entry.id), serializeValue(entry)]));
    } catch (error) {
      throw new AppError('storage_failed', `cannot store ${entries.length} outbox entries: ${error.message}`);
    }
    dispatch(entriesSaved(entries));
  };
}

export function removeEntries(entryIds) {
  return async (dispatch, getState, { services: { storage } }) => {
    const userId = selectUserId(getState());
    await storage.multiRemove(entryIds.map((entryId) => buildEntryKey(userId, entryId)));
    dispatch(entriesRemoved(entryIds));
  };
}
