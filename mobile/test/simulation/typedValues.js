// A value is one typed field of one record, as the string "<id> <fieldName>=<value>". No two operations type the same one.

import { pickFields } from '@hoistbook/domain';

import { OPERATIONS } from '../../src/store/operations';
import { selectRejectedEntries } from '../../src/store/outboxSelectors';
import { getParentId, listAllRecords, selectPhoneState } from './shopRecords';

const TYPED_FIELD_NAMES = [
  'name',
  'address',
  'model',
  'color',
  'complaint',
  'promisedAt',
  'description',
  'unitPrice',
  'text',
  'amount',
];

export function listValues(record) {
  return TYPED_FIELD_NAMES.filter((name) => record[name]).map((name) => `${record.id} ${name}=${record[name]}`);
}

export function listWrittenValues(writes) {
  return writes.flatMap(({ payload }) => listValues(payload));
}

/** Returns the values that a write on `phone` edits over or deletes, and that its user is shown or has typed. */
export function listReplacedValues(phone, { type, payload }) {
  const shownRecords = listAllRecords(selectPhoneState(phone.store.getState()));
  const seenRecords = [...shownRecords, ...phone.writes.map((write) => write.payload)];
  const seenVersions = seenRecords.filter(({ id }) => id === payload.id);
  if (OPERATIONS[type].kind === 'delete') {
    const shownChildren = shownRecords.filter((record) => getParentId(record) === payload.id);
    return [...seenVersions, ...shownChildren].flatMap(listValues);
  }
  return seenVersions
    .flatMap((record) => listValues(pickFields(record, Object.keys(payload))))
    .filter((value) => !listValues(payload).includes(value));
}

/** Deleting a customer erases their details, including the values of `phone` that another phone's edit had replaced. */
function listErasedValues(phone, appliedWrites) {
  const listWrites = (writeType) => appliedWrites.filter(({ type }) => type === writeType);
  const isOwnWrite = ({ id }) => phone.writes.some((write) => write.id === id);
  return listWrites('deleteCustomer').flatMap((deletion) => {
    const edits = listWrites('updateCustomer').filter(({ payload }) => payload.id === deletion.payload.id);
    const contestedNames = edits.filter((edit) => !isOwnWrite(edit)).flatMap(({ payload }) => Object.keys(payload));
    return edits.filter(isOwnWrite).flatMap(({ payload }) => listValues(pickFields(payload, contestedNames)));
  });
}

/**
 * Returns `{ value, outcome }` for each value that was typed on `phone`. `appliedWrites` are those of every phone.
 * An author's own edit replaces a value even when the server refuses that edit.
 */
export function classifyValues(phone, { serverState, appliedWrites }) {
  const ownEdits = phone.writes.filter(({ type }) => OPERATIONS[type].kind === 'update');
  const valuesByOutcome = {
    stored: listAllRecords(serverState).flatMap(listValues),
    shown: listWrittenValues(selectRejectedEntries(phone.store.getState())),
    discarded: listWrittenValues(phone.discardedEntries),
    replaced: [...appliedWrites, ...ownEdits].flatMap((write) => write.replacedValues),
    erased: listErasedValues(phone, appliedWrites),
  };
  const findOutcome = (value) => Object.keys(valuesByOutcome).find((name) => valuesByOutcome[name].includes(value));
  const typedValues = new Set(listWrittenValues(phone.writes));
  return [...typedValues].map((value) => ({ value, outcome: findOutcome(value) ?? 'lost' }));
}
