import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';

const ENTRY_POINT = path.join(import.meta.dirname, '../../server/src/server.js');
// The same as in the server's `start` script.
const NODE_ARGUMENTS = ['--max-old-space-size=512', ENTRY_POINT];

/** Valid settings for a production server behind a proxy on this machine. */
export const PRODUCTION_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/hoistbook',
  TOKEN_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'codes@shop.example',
  MEDIA_DIRECTORY: tmpdir(),
  TERMS_URL: 'https://shop.example/terms',
  PRIVACY_URL: 'https://shop.example/privacy',
  TRUSTED_PROXIES: 'loopback',
  PORT: '0',
};

/**
 * Starts the production entry point. Rejects with its output when it exits before listening.
 * `stop(signal)` resolves to the exit code.
 */
export async function startServerProcess(variables) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, { env: { ...PRODUCTION_VARIABLES, ...variables } });
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';
  child.stderr.on('data', (chunk) => (output += chunk));

  const port = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      output += `${line}\n`;
      const logEntry = JSON.parse(line);
      if (logEntry.msg === 'listening') {
        resolve(logEntry.port);
      }
    });
    exitCodePromise.then((exitCode) => reject(new Error(`server exited with code ${exitCode}: ${output}`)));
  });

  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCodePromise;
  }

  return { port, pid: child.pid, getOutput: () => output, stop };
}

/** Starts a production server that shares the database, media and tokens of a `startTestServer` result. */
export function startSiblingProcess({ databaseUrl, mediaDirectory, services }, variables) {
  return startServerProcess({
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    TOKEN_SECRET: services.tokenSecret,
    WRITES_PER_MINUTE: services.writesPerMinute,
    ...variables,
  });
}
