// What the user can do with outbox entries on the Sync screen. An entry keeps its id, so none of these can double a write.

import { updateOutbox } from '../storage/outboxStorage';
import { isCreate, refersToRecord } from '../store/entryLinks';
import { updateSubject } from './entrySubject';
import { getWriteTime } from './queueWrites';
import { listEntriesToRetry, requeueEntries } from './requeueEntries';
import { synchronizeRecords } from './synchronizeRecords';

const OPTIONAL_VEHICLE_FIELD_NAMES = ['vin', 'year', 'color', 'mileage'];

/** Replaces the outbox with `getEntries(state)`, and sends `firstEntry` and its related entries again. */
function rewriteAndRetry(firstEntry, getEntries) {
  return async (dispatch) => {
    await dispatch(
      updateOutbox((state) => {
        const nextState = {
          ...state,
          outbox: requeueEntries(getEntries(state), listEntriesToRetry(state.outbox, firstEntry)),
        };
        return nextState.outbox.map((entry) => updateSubject(entry, { state, nextState }));
      }),
    );
    dispatch(synchronizeRecords());
  };
}

function changePayload(entry, changes) {
  return { ...entry, payload: { ...entry.payload, ...changes } };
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

/**
 * Retries the loser of a conflict as a write made now, with optional `changes` to the payload. The user's later
 * waiting edits of the same record get that time too, or they would lose to this one.
 */
export function applyEntryAgain(rejectedEntry, changes) {
  return (dispatch, getState, { services: { clock } }) => {
    const updatedAt = getWriteTime(getState(), rejectedEntry, clock);
    const isLaterEdit = ({ sequence, rejection, payload }) =>
      sequence > rejectedEntry.sequence && !rejection && payload.id && payload.id === rejectedEntry.payload.id;

    function restampEntry(entry) {
      if (entry.id === rejectedEntry.id) {
        return { ...changePayload(entry, changes), updatedAt };
      }
      return isLaterEdit(entry) ? { ...entry, updatedAt } : entry;
    }
    return dispatch(rewriteAndRetry(rejectedEntry, ({ outbox }) => outbox.map(restampEntry)));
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
  const missingNames = OPTIONAL_VEHICLE_FIELD_NAMES.filter((name) => vehicle[name] === null && typedFields[name]);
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

export function discardEntries(entries) {
  const entryIds = new Set(entries.map((entry) => entry.id));
  return updateOutbox(({ outbox }) => outbox.filter((entry) => !entryIds.has(entry.id)));
}
