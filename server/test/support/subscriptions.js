import { PRODUCT_IDS } from '@hoistbook/domain';

import { createApiClient, readBody } from '../../../dev/testing/apiClient.js';

export function getSubscription({ client }) {
  return readBody(client.get('/subscription'));
}

/** Resolves to the response. The request always claims Pro, which the server must ignore. */
export function verifyToken({ client }, purchaseToken, platform = 'ios') {
  return client.post('/subscription/verify', { platform, productId: PRODUCT_IDS.pro, purchaseToken });
}

/** Creates another company of the same owner. Resolves to the same shape as `createShop`. */
export async function addCompany(shop) {
  const company = await readBody(shop.client.post('/companies', { name: 'Second Motors' }));
  return { ...shop, company, client: createApiClient({ accessToken: shop.accessToken, companyId: company.id }) };
}

/** Resolves to the status of a write: 201, or 402 in a read-only company. */
export async function getWriteStatus({ client }) {
  const { status } = await client.post('/customers', { name: 'Marcus Webb' });
  return status;
}
