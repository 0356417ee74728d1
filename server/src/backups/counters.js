// A backup lacks the numbers that were issued after it. So that a restore does not issue them again, it continues from
// the highest counters that the media directory has recorded, and skips more numbers than a shop uses in the meantime.

import { readFile } from 'node:fs/promises';

import { COUNTER_FIELD_NAMES, pickFields } from '@hoistbook/domain';

import { ignoreMissingPath } from '../services/mediaStorage.js';

const MIN_SKIP_COUNT = 1000;
const MS_PER_SKIPPED_NUMBER = 60_000;

const getCountersKey = (companyId) => `${companyId}/counters.json`;

export function getSkipCount(backupAgeMs) {
  return MIN_SKIP_COUNT + Math.ceil(Math.max(backupAgeMs, 0) / MS_PER_SKIPPED_NUMBER);
}

/** Resolves to an object with COUNTER_FIELD_NAMES as its keys, or to an empty one before the first number. */
export async function readRecordedCounters(mediaStorage, companyId) {
  const text = await readFile(mediaStorage.getFilePath(getCountersKey(companyId)), 'utf8').catch(ignoreMissingPath);
  return text ? JSON.parse(text) : {};
}

/** Call it under the company's lock. A recorded counter never decreases, even on an older database. */
export async function raiseRecordedCounters(mediaStorage, company) {
  const recordedCounters = await readRecordedCounters(mediaStorage, company.id);
  const raisedNames = COUNTER_FIELD_NAMES.filter((name) => company[name] > (recordedCounters[name] ?? 1));
  if (raisedNames.length > 0) {
    const counters = { ...recordedCounters, ...pickFields(company, raisedNames) };
    await mediaStorage.saveFile(getCountersKey(company.id), JSON.stringify(counters));
  }
}
