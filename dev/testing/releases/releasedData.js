import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import releasesDirectory from './directory.cjs';

const UPGRADE_TIME = '2026-03-11T15:00:00.000Z';
const SystemDate = Date;

export function getFixturePath(...segments) {
  return path.join(releasesDirectory, '1.0.0', ...segments);
}

function readJsonFixture(fileName) {
  return JSON.parse(readFileSync(getFixturePath(fileName), 'utf8'));
}

export const RELEASED_DOCUMENT_TEXTS = readJsonFixture('documents.json');
export const RELEASED_PHONE = readJsonFixture('phone.json');
export const RELEASED_RESPONSES = readJsonFixture('responses.json');
export const RELEASED_COMPANY = RELEASED_RESPONSES['/subscription'].company;
export const RELEASED_ORDERS = RELEASED_RESPONSES['/orders'].items;

/** Returns `{ filePath, content }` for each file in the phone's document directory. */
export function readPhoneFiles() {
  return readdirSync(getFixturePath('phoneFiles'), { recursive: true })
    .filter((filePath) => filePath.endsWith('.jpg'))
    .map((filePath) => ({ filePath, content: readFileSync(getFixturePath('phoneFiles', filePath)) }));
}

/**
 * Replaces the global `Date` with one that runs from the day after the capture. The plan, the quotes and the cached
 * period are then in the same state whenever the tests run.
 */
export function setClockToUpgradeTime() {
  const offsetMs = SystemDate.parse(UPGRADE_TIME) - SystemDate.now();
  const getTime = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, values, newTarget) =>
      Reflect.construct(target, values.length > 0 ? values : [getTime()], newTarget),
    get: (target, name) => (name === 'now' ? getTime : target[name]),
  });
}
