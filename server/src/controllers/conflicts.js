// Applies the conflict rules of `domain` to a write, and keeps each losing value for its author.

import { createHash, randomUUID } from 'node:crypto';

import {
  decideDeletion,
  decideEdit,
  listChangedFieldNames,
  listEditableFieldNames,
  listUnseenChildren,
  listUnseenFieldNames,
  omitFields,
  pickEditableFields,
  pickFields,
  pickGroupedFields,
  pickRestorableValues,
} from '@hoistbook/domain';

import * as fieldEditModel from '../models/fieldEditModel.js';
import * as lostEditModel from '../models/lostEditModel.js';
import { ConflictError, FieldConflictError } from '../utils/errors.js';

const hashValue = (value = null) => createHash('sha256').update(JSON.stringify(value)).digest('base64url');

/** Returns `getEdit(fieldName)`, which gives the `{ authorId, writtenAt }` of the value that `record` has. */
async function loadFieldEdits({ db, companyId }, record) {
  const edits = await fieldEditModel.listFieldEdits(db, { companyId, recordId: record.id });
  // For a value that no edit wrote: the record was created with it, or the server derived it.
  const unknownEdit = { authorId: null, writtenAt: record.updatedAt };
  return (fieldName) =>
    edits.find((edit) => edit.fieldName === fieldName && edit.valueHash === hashValue(record[fieldName])) ??
    unknownEdit;
}

/** Records the caller as the author of `values`, which the record `recordId` now has. */
export async function recordFieldEdits({ db, companyId, userId, writtenAt }, recordId, values) {
  const edits = { fieldNames: Object.keys(values), valueHashes: Object.values(values).map(hashValue) };
  await fieldEditModel.saveFieldEdits(db, { companyId, recordId, ...edits, authorId: userId, writtenAt });
}

/** Stores one lost edit for each author of the values of `record` in `fieldNames`. */
async function saveLostEdits(context, { recordType, record, fieldNames, getEdit, isDeleted = false }) {
  const { db, companyId, userId, sessionId, syncVersion } = context;
  for (const authorId of new Set(fieldNames.map((name) => getEdit(name).authorId).filter(Boolean))) {
    const authoredNames = fieldNames.filter((name) => getEdit(name).authorId === authorId);
    await lostEditModel.insertLostEdit(db, {
      id: randomUUID(),
      companyId,
      recordType,
      recordId: record.id,
      orderId: record.orderId ?? null,
      lostValues: pickGroupedFields(recordType, record, authoredNames),
      deletedRecord: isDeleted ? pickRestorableValues(recordType, record) : null,
      authorId,
      writtenAt: getEdit(authoredNames[0]).writtenAt,
      winnerId: userId,
      winnerSessionId: sessionId,
      syncVersion,
    });
  }
}

/**
 * Edits `record` with the request's body. Calls `saveChanges(changes)` with the fields that apply and the new `updatedAt`,
 * and then throws if any field lost. `responseId` is the id of the top-level record that contains `record`. Returns that
 * record if `saveChanges` resolves to it, and otherwise `responseId`.
 */
export async function editRecord(context, { recordType, record, responseId = record.id }, saveChanges) {
  const { body, writtenAt } = context;
  const getEdit = await loadFieldEdits(context, record);
  const values = pickEditableFields(recordType, body);
  const { refusedNames, overwrittenNames } = decideEdit({
    record,
    values,
    baseValues: body.baseValues,
    writtenAt,
    getEdit,
  });
  const changes = omitFields(values, refusedNames);
  const hasChanges = Object.keys(changes).length > 0;
  let storedRecord;
  if (hasChanges) {
    storedRecord = await saveChanges({
      ...changes,
      updatedAt: record.updatedAt > writtenAt ? record.updatedAt : writtenAt,
    });
    await saveLostEdits(context, { recordType, record, fieldNames: overwrittenNames, getEdit });
    await recordFieldEdits(context, record.id, pickFields(changes, listChangedFieldNames(recordType, record, changes)));
  }
  if (refusedNames.length > 0) {
    throw new FieldConflictError({
      responseId,
      refusedFields: refusedNames,
      winnerId: getEdit(refusedNames[0]).authorId,
      isPartlyApplied: hasChanges,
    });
  }
  return storedRecord ?? responseId;
}

/** Call it before deleting an order's item. The delete counts as an edit of every field, and throws if it loses one. */
export async function resolveItemDeletion(context, { recordType, record, baseValues }) {
  const { writtenAt } = context;
  const getEdit = await loadFieldEdits(context, record);
  const { refusedNames, overwrittenNames } = decideDeletion({ recordType, record, baseValues, writtenAt, getEdit });
  if (refusedNames.length > 0) {
    const winnerId = getEdit(refusedNames[0]).authorId;
    throw new FieldConflictError({ responseId: record.orderId, refusedFields: refusedNames, winnerId });
  }
  await saveLostEdits(context, { recordType, record, fieldNames: overwrittenNames, getEdit, isDeleted: true });
}

/**
 * For a write that always applies, and whose side effect turns `record` into `nextRecord`, or without one deletes it.
 * Keeps the replaced values that the caller had not seen. `baseValues` and `seenAt` are those of `listUnseenFieldNames`.
 */
export async function keepReplacedValues(context, { recordType, record, nextRecord, baseValues, seenAt }) {
  const replacedNames = nextRecord
    ? listChangedFieldNames(recordType, record, nextRecord)
    : listEditableFieldNames(recordType);
  if (replacedNames.length > 0) {
    const getEdit = await loadFieldEdits(context, record);
    const fieldNames = listUnseenFieldNames({ record, fieldNames: replacedNames, baseValues, seenAt, getEdit });
    await saveLostEdits(context, { recordType, record, fieldNames, getEdit, isDeleted: !nextRecord });
  }
}

/** A request without `baseValues` has seen whatever was written before it. */
function hasUnseenChanges({ body: { baseValues, baseChildren = {} }, writtenAt }, { recordType, record, children }) {
  if (!baseValues) {
    const records = [record, ...children.map((child) => child.record)];
    return records.some(({ createdAt, updatedAt = createdAt }) => updatedAt > writtenAt);
  }
  return (
    listChangedFieldNames(recordType, record, baseValues).length > 0 ||
    listUnseenChildren(children, baseChildren).length > 0
  );
}

/** Refuses to delete a top-level `record` that has values, `children` or events which the user has not seen. */
export function assertDeletionIsCurrent(context, { recordType, record, children = [] }) {
  const hasLaterEvent = record.events?.some((event) => event.createdAt > context.writtenAt);
  if (hasLaterEvent || hasUnseenChanges(context, { recordType, record, children })) {
    throw new ConflictError('conflict', `${recordType} ${record.id} changed after the user saw it`, { record });
  }
}
