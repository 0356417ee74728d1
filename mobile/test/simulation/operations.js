import * as fc from 'fast-check';

import { readBody } from '../../../dev/testing/apiClient';
import { OPERATIONS } from '../../src/store/operations';
import { selectEditedRecord, selectRejectedEntries } from '../../src/store/outboxSelectors';
import { selectOrder } from '../../src/store/recordSelectors';
import { queueWrite } from '../../src/sync/queueWrites';
import { applyEntryAgain, discardEntries, repeatStatusStep, retryEntry } from '../../src/sync/resolveEntries';
import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { dispatchWrite, restartApp } from './simulatedPhone';
import { WRITE_BUILDERS } from './writeBuilders';

export const CLOCK_ERRORS_MS = [0, 3_600_000, -3_600_000];

/** A write that finds no record to change creates one instead, so that every operation does something. */
const FALLBACK_TYPES = ['createLine', 'createOrder', 'createVehicle', 'createCustomer'];

async function queueRandomWrite({ phone, writeType, ...choices }) {
  const { store } = phone;
  const { type, payload } = [writeType, ...FALLBACK_TYPES]
    .map((name) => ({ type: name, payload: WRITE_BUILDERS[name]({ state: store.getState(), ...choices }) }))
    .find((write) => write.payload);
  await dispatchWrite(phone, { type, payload }, queueWrite(type, payload));
}

function defineResolution(resolveEntry) {
  return async ({ phone, pickItem }) => {
    const entry = pickItem(selectRejectedEntries(phone.store.getState()));
    if (entry) {
      await resolveEntry(phone, entry);
    }
  };
}

/** Takes the action that the Sync screen offers for the entry. */
const retryRejectedWrite = defineResolution(async (phone, entry) => {
  const { store } = phone;
  const isConflict = entry.rejection.code === 'conflict';
  const order = entry.payload.orderId && selectOrder(store.getState(), entry.payload.orderId);
  const target = OPERATIONS[entry.type].kind === 'create' ? order : selectEditedRecord(store.getState(), entry);
  if (isConflict && target) {
    await dispatchWrite(phone, entry, applyEntryAgain(entry));
    phone.reappliedEntries.push(entry);
  } else if (isConflict && order && entry.type === 'changeStatus') {
    await store.dispatch(repeatStatusStep(entry, order.status));
  } else if (!entry.isLostEdit) {
    await store.dispatch(retryEntry(entry));
  }
});

const discardRejectedWrite = defineResolution(async ({ store, discardedEntries }, entry) => {
  await store.dispatch(discardEntries([entry]));
  discardedEntries.push(entry);
});

/** Changes the role of the last phone's user, which resets that phone's cache. */
function changeRole({ shop, phones, pickItem }) {
  const [membership] = phones.at(-1).store.getState().session.memberships;
  return readBody(shop.client.patch(`/team/${membership.id}`, { role: pickItem(['manager', 'manager', 'staff']) }));
}

const ACTIONS = {
  write: { weight: 60, runAction: queueRandomWrite },
  sync: { weight: 12, runAction: ({ phone }) => phone.store.dispatch(synchronizeRecords()) },
  disconnect: { weight: 4, runAction: ({ phone }) => phone.services.network.setOnline(false) },
  reconnect: { weight: 6, runAction: ({ phone }) => phone.services.network.setOnline(true) },
  loseResponse: { weight: 6, runAction: ({ phone }) => phone.services.network.loseNextResponse() },
  restart: { weight: 4, runAction: ({ phone }) => restartApp(phone) },
  setClock: { weight: 1, runAction: ({ phone, pickItem }) => (phone.clockErrorMs = pickItem(CLOCK_ERRORS_MS)) },
  fillDisk: { weight: 1, runAction: ({ phone }) => (phone.services.storage.isFull = true) },
  retry: { weight: 3, runAction: retryRejectedWrite },
  discard: { weight: 2, runAction: discardRejectedWrite },
  changeRole: { weight: 1, runAction: changeRole },
};

export const operationArbitrary = fc.record({
  phoneIndex: fc.nat(CLOCK_ERRORS_MS.length - 1),
  actionName: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  writeType: fc.constantFrom(...Object.keys(WRITE_BUILDERS)),
  choice: fc.nat(),
});

/** When a save fails on a full disk, the user sees the error and frees some space. */
export async function runOperation({ shop, phones }, { phoneIndex, actionName, writeType, choice }, uniqueNumber) {
  const phone = phones[phoneIndex];
  const pickItem = (items) => items[choice % items.length];
  try {
    await ACTIONS[actionName].runAction({ shop, phones, phone, writeType, pickItem, uniqueNumber });
  } catch (error) {
    if (error.code !== 'storage_failed') {
      throw error;
    }
    phone.services.storage.isFull = false;
  }
}
