import { synchronizeRecords } from '../../src/sync/synchronizeRecords';
import { createSignedInPhone, launchStore } from '../support/phone';
import { listReplacedValues } from './typedValues';

/**
 * Returns `service` as one launch of the app sees it. Each call takes a turn of the event loop, so that a kill can fall
 * between two calls. After `signal` aborts, no call runs or returns.
 */
function bindToLaunch(service, signal) {
  const methodNames = Object.keys(service).filter((name) => typeof service[name] === 'function');
  const bindMethod =
    (name) =>
    async (...callArguments) => {
      await new Promise(setImmediate);
      return signal.aborted ? new Promise(() => {}) : service[name](...callArguments);
    };
  return Object.fromEntries(methodNames.map((name) => [name, bindMethod(name)]));
}

/** Kills the app wherever it is, and launches it from storage. */
export async function restartApp(phone) {
  const { services } = phone;
  phone.launchController?.abort();
  phone.launchController = new AbortController();
  phone.store = await launchStore({
    ...services,
    storage: bindToLaunch(services.storage, phone.launchController.signal),
    tokenStorage: bindToLaunch(services.tokenStorage, phone.launchController.signal),
  });
}

/**
 * `writes` has every entry that the user queued. `discardedEntries` and `reappliedEntries` have the rejected entries that
 * the user resolved, as they were shown. `clockErrorMs` is added to the phone's clock.
 */
export async function createSimulatedPhone(member, clockErrorMs) {
  const phone = { member, clockErrorMs, writes: [], discardedEntries: [], reappliedEntries: [] };
  phone.services = await createSignedInPhone(member, { clock: { now: () => Date.now() + phone.clockErrorMs } });
  await restartApp(phone);
  return phone;
}

/** Dispatches the `action` that queues `write`, and adds its entry to `phone.writes` with its `replacedValues`. */
export async function dispatchWrite(phone, write, action) {
  const { store, writes } = phone;
  const replacedValues = listReplacedValues(phone, write);
  // The entry can be sent and removed before the action resolves.
  const unsubscribe = store.subscribe(() => {
    const entry = store.getState().outbox.at(-1);
    if (entry?.type === write.type && !writes.some(({ id }) => id === entry.id)) {
      writes.push({ ...entry, replacedValues });
    }
  });
  await store.dispatch(action).finally(unsubscribe);
}

/** Ends the phone's faults and syncs. The first run can still meet a response that was set to be lost. */
export async function recoverAndSync({ services, store }) {
  services.network.setOnline(true);
  services.storage.isFull = false;
  await store.dispatch(synchronizeRecords());
  expect(await store.dispatch(synchronizeRecords())).toEqual({ error: null });
}
