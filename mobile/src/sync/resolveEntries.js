// What the user can do with outbox entries on the Sync screen. A retried entry keeps its id, so it cannot double a write.

import { listEditableFieldNames } from '@hoistbook/domain';

import { updateOutbox } from '../storage/outboxStorage';
import { removeUpload } from '../storage/uploadStorage';
import { isCreate, refersToRecord } from '../store/entryLinks';
import { unreadableValueRemoved } from '../store/unreadableValuesSlice';
import { updateSubjects } from './entrySubject';
import { getWriteTime, queueWrite } from './queueWrites';
import { changePayload, recalculateEntries } from './recalculateEntries';
import { listEntriesToRetry, requeueEntries } from './requeueEntries';
import { synchronizeRecords } from './synchronizeRecords';

/** Replaces the outbox with `getEntries(state)`, and sends `firstEntry` and its related entries again. */
function rewriteAndRetry(firstEntry, getEntries) {
  return async (dispatch) => {
    await dispatch(
      updateOutbox((state) => {
        const rewrittenEntries = recalculateEntries(state, getEntries(state));
        const entries = requeueEntries(rewrittenEntries, listEntriesToRetry(state.outbox, firstEntry));
        const previousEntries = new Set(state.outbox);
        return updateSubjects(
          state,
          entries,
          entries.filter((entry) => !previousEntries.has(entry)),
        );
      }),
    );
    dispatch(synchronizeRecords());
  };
}

export function retryEntry(rejectedEntry) {
  return rewriteAndRetry(rejectedEntry, ({ outbox }) => outbox);
}

/** Retries with `changes` to the payload. The entry keeps the time at which the work was done. */
export function reviseEntry(rejectedEntry, changes) {
  return rewriteAndRetry(rejectedEntry, ({ outbox }) =>
    outbox.map((entry) => (entry.id === rejectedEntry.id ? changePayload(entry, changes) : entry)),
  );
}

/** Queues the loser of a conflict again, as a write made now by a user who has seen the winner. */
export function applyEntryAgain(rejectedEntry, changes) {
  return async (dispatch) => {
    await dispatch(queueWrite(rejectedEntry.type, { ...rejectedEntry.payload, ...changes }));
    await dispatch(discardEntries([rejectedEntry]));
  };
}

/** Retries a refused status step, and the steps after it, from the order's current `fromStatus`. */
export function repeatStatusStep(rejectedEntry, fromStatus) {
  return (dispatch, getState, { services: { clock } }) => {
    const repeatedEntry = {
      ...changePayload(rejectedEntry, { fromStatus }),
      updatedAt: getWriteTime(getState(), rejectedEntry, clock),
    };
    return dispatch(
      rewriteAndRetry(rejectedEntry, ({ outbox }) =>
        outbox.map((entry) => (entry.id === rejectedEntry.id ? repeatedEntry : entry)),
      ),
    );
  };
}

/** Retries a new line, note or payment on the order `orderId`, with the user's later changes to that item. */
export function moveEntryToOrder(rejectedEntry, orderId) {
  return rewriteAndRetry(rejectedEntry, ({ outbox }) =>
    outbox.map((entry) => (entry.payload.id === rejectedEntry.payload.id ? changePayload(entry, { orderId }) : entry)),
  );
}

/** Retries a new vehicle, and the orders for it, with the customer `customerId`. */
export function moveVehicleToCustomer(rejectedEntry, customerId) {
  return rewriteAndRetry(rejectedEntry, ({ outbox }) =>
    outbox.map((entry) =>
      isCreate(entry) && refersToRecord(entry, rejectedEntry.payload.id) ? changePayload(entry, { customerId }) : entry,
    ),
  );
}

/** Returns the details that `vehicleEntries` have and `vehicle` lacks. */
function collectMissingDetails(vehicleEntries, vehicle) {
  const typedFields = Object.assign({}, ...vehicleEntries.map((entry) => entry.payload));
  const missingNames = listEditableFieldNames('vehicle').filter((name) => vehicle[name] === null && typedFields[name]);
  return Object.fromEntries(missingNames.map((name) => [name, typedFields[name]]));
}

/**
 * Replaces a new vehicle whose plate is taken with the existing `vehicle`, owned by `customerId`. The create becomes an
 * edit that adds the details which that vehicle lacks, and the new vehicle's orders move to it.
 */
export function mergeIntoExistingVehicle(rejectedEntry, { vehicle, customerId }) {
  return (dispatch, getState, { services: { clock } }) => {
    const duplicateId = rejectedEntry.payload.id;
    const vehicleEntries = getState().outbox.filter((entry) => entry.payload.id === duplicateId);
    const changes = {
      ...collectMissingDetails(vehicleEntries, vehicle),
      ...(customerId !== vehicle.customerId && { customerId }),
    };
    const edit = { type: 'updateVehicle', payload: { id: vehicle.id, ...changes } };

    function convertEntry(entry) {
      if (entry.payload.id !== duplicateId) {
        return refersToRecord(entry, duplicateId) ? changePayload(entry, { vehicleId: vehicle.id, customerId }) : entry;
      }
      const isEditNeeded = isCreate(entry) && Object.keys(changes).length > 0;
      return isEditNeeded ? { ...entry, ...edit, updatedAt: getWriteTime(getState(), edit, clock) } : null;
    }
    return dispatch(rewriteAndRetry(rejectedEntry, ({ outbox }) => outbox.map(convertEntry).filter(Boolean)));
  };
}

/** Returns the uploads of the orders that `entries` create. */
export function selectDependentUploads(state, entries) {
  return state.uploads.filter(({ orderId }) =>
    entries.some((entry) => isCreate(entry) && entry.payload.id === orderId),
  );
}

/** Also deletes the uploads that depend on `entries`. A lost edit is on the server, so a write dismisses it. */
export function discardEntries(entries) {
  return async (dispatch, getState) => {
    const entryIds = new Set(entries.map((entry) => entry.id));
    for (const { id } of entries.filter((entry) => entry.isLostEdit)) {
      await dispatch(queueWrite('dismissLostEdit', { id }));
    }
    for (const upload of selectDependentUploads(getState(), entries)) {
      await dispatch(removeUpload(upload));
    }
    await dispatch(updateOutbox(({ outbox }) => outbox.filter((entry) => !entryIds.has(entry.id))));
  };
}

/** The key of an upload is also the directory of its files. */
export function discardUnreadableValue({ key }) {
  return async (dispatch, getState, { services: { mediaFiles, storage } }) => {
    await storage.removeItem(key);
    dispatch(unreadableValueRemoved({ key }));
    await mediaFiles.deleteDirectory(key);
  };
}
