import { buildLogoStorageKey, COUNTER_FIELD_NAMES } from '@hoistbook/domain';
import { randomUUID } from 'expo-crypto';

import { refreshAccount } from '../sync/account';
import { sendRequest } from '../sync/directRequests';
import { buildEditWrite, queueWrite, queueWrites } from '../sync/queueWrites';
import { storeLogo } from './logoActions';

// The server can refuse these because of work on another phone. Each gets its own write, so that the rest still saves.
const GUARDED_FIELD_NAMES = ['currency', ...COUNTER_FIELD_NAMES];

function queueLogo(companyId, dataUrl) {
  return async (dispatch) => {
    const logoId = randomUUID();
    await dispatch(storeLogo(buildLogoStorageKey(companyId, logoId), dataUrl));
    await dispatch(queueWrite('setLogo', { id: companyId, logoId, dataUrl }));
  };
}

function buildUpdateWrites(company, changes) {
  const isGuarded = ([name]) => GUARDED_FIELD_NAMES.includes(name);
  const guardedFields = Object.entries(changes).filter(isGuarded);
  const otherFields = Object.entries(changes).filter((field) => !isGuarded(field));
  return [otherFields, ...guardedFields.map((field) => [field])]
    .filter((fields) => fields.length > 0)
    .map((fields) =>
      buildEditWrite('updateCompany', {
        ids: { id: company.id },
        record: company,
        changes: Object.fromEntries(fields),
      }),
    );
}

/** Queues `changes` to the fields of `company`, and the new or removed logo of the form's values. */
export function saveBusinessDetails(company, changes, { logoStorageKey, pickedLogo }) {
  return async (dispatch) => {
    if (Object.keys(changes).length > 0) {
      await dispatch(queueWrites(buildUpdateWrites(company, changes)));
    }
    if (pickedLogo) {
      await dispatch(queueLogo(company.id, pickedLogo));
    } else if (company.logoStorageKey && !logoStorageKey) {
      await dispatch(queueWrite('removeLogo', { id: company.id }));
    }
  };
}

/** Creates a company and opens it. A repeat with the same `idempotencyKey` creates no second one. */
export function createCompany({ data, pickedLogo, idempotencyKey }) {
  return async (dispatch) => {
    const company = await dispatch(sendRequest({ method: 'POST', url: '/companies', data, idempotencyKey }));
    await dispatch(refreshAccount(company.id));
    if (pickedLogo) {
      await dispatch(queueLogo(company.id, pickedLogo));
    }
  };
}

export function fetchCompany(companyId) {
  return sendRequest({ url: `/companies/${companyId}` });
}
