import { findOrderLimitMessage, pickEditableFields, pickFields } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { appendBatch, storeInactiveBatch } from '../storage/outboxStorage';
import { findOperationType, OPERATIONS } from '../store/operations';
import { selectEditedRecord, selectWriteBase } from '../store/outboxSelectors';
import { applyEntries } from '../store/pendingTables';
import { selectTables } from '../store/recordSelectors';
import { getRecord } from '../store/recordTable';
import { selectCompany, selectCompanyId, selectUserId } from '../store/sessionSelectors';
import { createFieldError } from '../utils/AppError';
import { getChangedFields } from '../utils/formValues';
import { getServerTimestamp } from './clockOffset';
import { updateSubjects } from './entrySubject';
import { synchronizeRecords } from './synchronizeRecords';

/** Returns the server's current time, but never one before that of the record which `write` edits. */
export function getWriteTime(state, write, clock) {
  const now = getServerTimestamp(state, clock);
  const editedRecord = selectEditedRecord(state, write);
  return editedRecord?.updatedAt > now ? editedRecord.updatedAt : now;
}

function listParentWrites(state, { type, payload }) {
  return OPERATIONS[type].listParents?.(selectTables(state), payload).map(({ recordType, record }) => ({
    type: findOperationType(recordType, 'create'),
    payload: { id: record.id, ...pickEditableFields(recordType, record) },
  }));
}

function addSeenRecords(state, write) {
  return { ...selectWriteBase(state, write), parentWrites: listParentWrites(state, write), ...write };
}

/** A new company is not cached until its first sync. */
function selectCompanySummary(state) {
  const company = selectCompany(state);
  return company && pickFields(company, ['name', 'currency', 'distanceUnit']);
}

/** Throws when `entries` would take an order past a limit, so that the form keeps what was typed. */
function assertOrderLimits(state, entries) {
  const tables = selectTables(state);
  const orderEntries = entries.filter(({ type }) => OPERATIONS[type].tableName === 'orders');
  const orderIds = new Set(orderEntries.map(({ type, payload }) => OPERATIONS[type].getRecordId(payload)));
  const orders = [...orderIds].flatMap((orderId) => getRecord(tables.orders, orderId) ?? []);
  if (orders.length === 0) {
    return;
  }
  const nextTables = applyEntries(tables, entries, { company: selectCompany(state), userId: selectUserId(state) });
  for (const order of orders) {
    const message = findOrderLimitMessage(getRecord(nextTables.orders, order.id) ?? order, order);
    if (message) {
      throw createFieldError('order', message);
    }
  }
}

function buildEntries(state, { writes, batchId, companyId, company, clock }) {
  const lastSequence = state.outbox.at(-1)?.sequence ?? 0;
  const entries = writes.map((write, index) => ({
    ...write,
    id: randomUUID(),
    batchId,
    sequence: lastSequence + index + 1,
    companyId,
    company,
    updatedAt: getWriteTime(state, write, clock),
    serverErrorCount: 0,
    rejection: null,
    isAccepted: false,
  }));
  assertOrderLimits(state, entries);
  return updateSubjects(state, entries, entries);
}

/** Returns the second argument of `buildEntries`. A sync can change the records before the outbox is updated. */
function prepareBatch(state, writes, clock) {
  return {
    writes: writes.map((write) => addSeenRecords(state, write)),
    batchId: randomUUID(),
    companyId: selectCompanyId(state),
    company: selectCompanySummary(state),
    clock,
  };
}

function queueBatch(batch) {
  return async (dispatch) => {
    await dispatch(appendBatch(batch.batchId, (state) => buildEntries(state, batch)));
    dispatch(synchronizeRecords());
  };
}

/**
 * Stores `writes`, each `{ type, payload }` with a type from OPERATIONS, and starts sending them.
 * A write also has `baseValues` when the user saw other values than the current ones, as in a form that was open.
 * Resolves once they are stored on the phone; it never waits for the network.
 */
export function queueWrites(writes) {
  return async (dispatch, getState, { services: { clock } }) => {
    await dispatch(queueBatch(prepareBatch(getState(), writes, clock)));
  };
}

/**
 * Stores `writes` without queueing them, and resolves to the functions that decide their outcome. When the app is
 * terminated before one is called, its next launch queues them.
 */
export function stageWrites(writes) {
  return async (dispatch, getState, { services: { clock } }) => {
    const batch = prepareBatch(getState(), writes, clock);
    await dispatch(storeInactiveBatch(batch.batchId, buildEntries(getState(), batch)));
    return {
      queueStagedWrites: () => dispatch(queueBatch(batch)),
      discardStagedWrites: () => dispatch(storeInactiveBatch(batch.batchId, [], { isStorageOptional: true })),
    };
  };
}

export function queueWrite(type, payload) {
  return queueWrites([{ type, payload }]);
}

/** Returns the write that makes `changes` to `record`, as the user saw it. `ids` identify the record. */
export function buildEditWrite(type, { ids, record, changes }) {
  return { type, payload: { ...ids, ...changes }, baseValues: pickFields(record, Object.keys(changes)) };
}

/** Returns the write that deletes an order's `item`, as the user saw it. */
export function buildDeleteItemWrite(type, item) {
  const baseValues = pickEditableFields(OPERATIONS[type].recordType, item);
  return { type, payload: { orderId: item.orderId, id: item.id }, baseValues };
}

/** Queues the fields of `data` that differ from `record`, or nothing when none do. */
export function queueEdit(type, { ids, record, data }) {
  return async (dispatch) => {
    const changes = getChangedFields(record, data);
    if (Object.keys(changes).length > 0) {
      await dispatch(queueWrites([buildEditWrite(type, { ids, record, changes })]));
    }
  };
}
