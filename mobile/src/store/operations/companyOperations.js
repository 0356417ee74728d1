// The company is not in the cache's tables. `selectCompany` shows these writes through `getCompanyChanges`.

import { buildLogoStorageKey } from '@hoistbook/domain';

const shared = { kind: 'action', tableName: 'company', getRecordId: ({ id }) => id, applyWrite() {} };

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
    kind: 'update',
    recordType: 'company',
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

/** Returns `company` with its waiting `entries` applied. It is null until the first sync. */
export function applyCompanyEntries(company, entries) {
  const applyEntry = (result, entry) => ({
    ...result,
    ...companyOperations[entry.type].getCompanyChanges(entry),
    isPending: true,
  });
  return company && entries.reduce(applyEntry, company);
}
