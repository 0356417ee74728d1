import { randomUUID } from 'expo-crypto';

import { updateOutbox } from '../storage/outboxStorage';
import { selectEditedRecord } from '../store/outboxSelectors';
import { selectCompanyId } from '../store/sessionSelectors';
import { getChangedFields } from '../utils/formValues';
import { getServerTime } from './clockOffset';
import { updateSubject } from './entrySubject';
import { synchronizeRecords } from './synchronizeRecords';

/** Returns the server's current time, but never one before that of the record which `write` edits. */
export function getWriteTime(state, write, clock) {
  const now = new Date(getServerTime(state, clock)).toISOString();
  const editedRecord = selectEditedRecord(state, write);
  return editedRecord?.updatedAt > now ? editedRecord.updatedAt : now;
}

function buildEntries(state, { writes, companyId, clock }) {
  const batchId = randomUUID();
  const lastSequence = state.outbox.at(-1)?.sequence ?? 0;
  const entries = writes.map((write, index) => ({
    ...write,
    id: randomUUID(),
    batchId,
    sequence: lastSequence + index + 1,
    companyId,
    updatedAt: getWriteTime(state, write, clock),
    serverErrorCount: 0,
    rejection: null,
    isAccepted: false,
  }));
  // A created record exists only after the writes, and a deleted one only before them.
  const nextState = { ...state, outbox: [...state.outbox, ...entries] };
  return entries.map((entry) => updateSubject(entry, { state, nextState }));
}

/**
 * Stores `writes`, each `{ type, payload }` with a type from OPERATIONS, and starts sending them.
 * Resolves once they are stored on the phone; it never waits for the network.
 */
export function queueWrites(writes) {
  return async (dispatch, getState, { services: { clock } }) => {
    const companyId = selectCompanyId(getState());
    await dispatch(updateOutbox((state) => [...state.outbox, ...buildEntries(state, { writes, companyId, clock })]));
    dispatch(synchronizeRecords());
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
