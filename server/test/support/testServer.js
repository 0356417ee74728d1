import { after } from 'node:test';

import { startTestServer } from '../../../dev/testing/startTestServer.js';

/** Starts a server on a temporary database for the calling test file, and stops it after the file's tests. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  after(server.stop);
  return server;
}
