import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { seedDemoShop } from '../../dev/demo/seedDemoShop.js';
import { startTestServer } from '../../dev/testing/startTestServer.js';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev');

function exportWebBuild() {
  const exportOptions = ['--platform', 'web', '--no-minify', '--max-workers', String(availableParallelism())];
  return promisify(execFile)('npx', ['expo', 'export', ...exportOptions], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Serves a static export of the dev entry point at TEST_APP_URL, and the API with the demo shop at TEST_API_URL. */
export default async function startServers() {
  const apiServerPromise = startTestServer({ seedDatabase: seedDemoShop });
  const [apiServer] = await Promise.all([apiServerPromise, exportWebBuild()]).catch(async (error) => {
    await (await apiServerPromise).stop();
    throw error;
  });
  const appServer = express()
    .use(express.static(path.join(DEV_DIRECTORY, 'dist')))
    .listen(0, '127.0.0.1');
  await once(appServer, 'listening');
  process.env.TEST_APP_URL = `http://127.0.0.1:${appServer.address().port}`;

  return async () => {
    appServer.close();
    await apiServer.stop();
  };
}
