import { randomUUID } from 'expo-crypto';

import { selectTables } from '../store/recordSelectors';
import { selectCompanyId } from '../store/sessionSelectors';
import { getChangedFields } from '../utils/formValues';
import { OPERATIONS } from './operations';
import { saveEntries } from './outboxStorage';
import { synchronize } from './synchronize';

/** Returns the corrected current time, but never one before that of the record which the write edits. */
function getWriteTime(state, { type, payload }, clock) {
  const now = new Date(clock.now() + state.connection.clockOffsetMs).toISOString();
  const editedRecord = OPERATIONS[type].findEditedRecord?.(selectTables(state), payload);
  return editedRecord?.updatedAt > now ? editedRecord.updatedAt : now;
}

/**
 * Stores `writes`, each `{ type, payload }` with a type from OPERATIONS, and starts sending them.
 * Resolves once they are stored on the phone; it never waits for the network.
 */
export function queueWrites(writes) {
  return async (dispatch, getState, { services, enqueueOutboxTask }) => {
    await enqueueOutboxTask(() => {
      const state = getState();
      const lastSequence = state.outbox.at(-1)?.sequence ?? 0;
      const entries = writes.map((write, index) => ({
        ...write,
        id: randomUUID(),
        sequence: lastSequence + index + 1,
        companyId: selectCompanyId(state),
        updatedAt: getWriteTime(state, write, services.clock),
        serverErrorCount: 0,
        rejection: null,
      }));
      return dispatch(saveEntries(entries));
    });
    dispatch(synchronize());
  };
}

export function queueWrite(type, payload) {
  return queueWrites([{ type, payload }]);
}

/** Queues the fields of `data` that differ from `record`, or nothing when none do. `ids` identify the record. */
export function queueEdit(type, { ids, record, data }) {
  return async (dispatch) => {
    const changes = getChangedFields(record, data);
    if (Object.keys(changes).length > 0) {
      await dispatch(queueWrite(type, { ...ids, ...changes }));
    }
  };
}
