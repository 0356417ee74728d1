// Starts the API, then Expo in the foreground. Command-line arguments are passed to `expo start`.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

import { devServer } from './server.js';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoProcess = spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(devServer.port) },
});

process.on('SIGTERM', () => expoProcess.kill());
const [exitCode] = await once(expoProcess, 'exit');
await devServer.stop();
process.exitCode = exitCode ?? 0;
