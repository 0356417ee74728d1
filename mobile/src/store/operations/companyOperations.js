// The company is not in the cache's tables. `selectCompany` shows these writes through `getCompanyChanges`.

import { buildLogoStorageKey } from '@hoistbook/domain';

const shared = { tableName: 'company', getRecordId: ({ id }) => id, apply() {} };

function buildUploadRequest({ id, logoId, dataUrl }) {
  const [, contentType, , base64] = dataUrl.split(/[:;,]/);
  return {
    method: 'PUT',
    url: `/companies/${id}/logo`,
    params: { logoId },
    headers: { 'Content-Type': contentType },
    body: Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer,
  };
}

export const companyOperations = {
  updateCompany: {
    ...shared,
    findEditedRecord: ({ company }) => company,
    buildRequest: ({ id, ...data }) => ({ method: 'PATCH', url: `/companies/${id}`, data }),
    getCompanyChanges: ({ payload, updatedAt }) => ({ ...payload, updatedAt }),
  },
  setLogo: {
    ...shared,
    buildRequest: buildUploadRequest,
    getCompanyChanges: ({ payload }) => ({ logoStorageKey: buildLogoStorageKey(payload.id, payload.logoId) }),
  },
  removeLogo: {
    ...shared,
    buildRequest: ({ id }) => ({ method: 'DELETE', url: `/companies/${id}/logo` }),
    getCompanyChanges: () => ({ logoStorageKey: null }),
  },
};

/** Returns `company` with its waiting writes among `entries` applied, or the same object when there are none. */
export function applyCompanyEntries(company, entries) {
  return entries
    .filter(({ type, companyId, rejection }) => type in companyOperations && companyId === company?.id && !rejection)
    .map((entry) => companyOperations[entry.type].getCompanyChanges(entry))
    .reduce((result, changes) => ({ ...result, ...changes, isPending: true }), company);
}
