import { randomBytes } from 'node:crypto';
import http from 'node:http';
import https from 'node:https';

import supertest from 'supertest';

/** Returns a header value in the IPv6 documentation range, so that clients do not share per-address rate limits. */
function createForwardedAddress() {
  return `2001:db8:${randomBytes(4).toString('hex').match(/..../g).join(':')}::1`;
}

/** Each method returns a supertest request to the test server, which resolves to `{ status, body, headers }`. */
export function createApiClient({
  accessToken,
  companyId,
  extraHeaders,
  certificate,
  apiUrl = process.env.TEST_API_URL,
} = {}) {
  const headers = {
    'X-Forwarded-For': createForwardedAddress(),
    ...extraHeaders,
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    ...(companyId && { 'X-Company-Id': companyId }),
  };
  // Node's agents reuse connections. Without one, supertest connects for each request.
  const { globalAgent } = apiUrl.startsWith('https:') ? https : http;
  const createMethod = (method) => (path, body) =>
    supertest(apiUrl)[method](path).agent(globalAgent).ca(certificate).set(headers).send(body);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

/** Resolves to the response body of a setup request, or throws when the request failed. */
export async function readBody(request) {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`${request.method} ${request.url} returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
