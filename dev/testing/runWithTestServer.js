// Runs the command in the arguments while a test server is listening at TEST_API_URL.

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startTestServer } from './startTestServer.js';

const [command, ...commandArguments] = process.argv.slice(2);
const server = await startTestServer();
try {
  // The tests expect US formats for money and time.
  const child = spawn(command, commandArguments, { stdio: 'inherit', env: { ...process.env, LC_ALL: 'en_US.UTF-8' } });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => child.kill(signal));
  }
  const [exitCode] = await once(child, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await server.stop();
}
