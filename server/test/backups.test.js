// The commands themselves need pg_dump and psql, and run in `npm run bench:faults`.

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { DAY_MS } from '@hoistbook/domain';

import { copyMissingFiles } from '../src/backups/copyMissingFiles.js';
import { getSkipCount, raiseRecordedCounters, readRecordedCounters } from '../src/backups/counters.js';
import { createMediaStorage } from '../src/services/mediaStorage.js';

const companyId = randomUUID();

async function createStorage(context, fileNames = []) {
  const directory = await mkdtemp(path.join(tmpdir(), 'hoistbook-media-'));
  context.after(() => rm(directory, { recursive: true }));
  const storage = createMediaStorage(directory);
  await Promise.all(fileNames.map((fileName) => storage.saveFile(`${companyId}/${fileName}`, 'content')));
  return storage;
}

test('a backup copies media and logos, and no partial upload', async (context) => {
  const source = await createStorage(context, ['logos/a', 'media/b']);
  const target = await createStorage(context);
  await writeFile(source.getFilePath(`${companyId}/media/c.partial`), 'content');

  await copyMissingFiles(source, target);

  assert.deepEqual((await target.listCompanyFiles(companyId)).sort(), [`${companyId}/logos/a`, `${companyId}/media/b`]);
});

test('a backup continues when a company is deleted during the copy', async (context) => {
  const source = await createStorage(context, ['media/a', 'media/b']);
  const target = await createStorage(context);
  async function saveFile(storageKey, content) {
    await source.deleteCompanyFiles(companyId);
    await target.saveFile(storageKey, content);
  }

  assert.equal(await copyMissingFiles(source, { ...target, saveFile }), 1);
});

test('a restore does not replace the recorded counters with those of the backup', async (context) => {
  const [backup, live] = [await createStorage(context), await createStorage(context)];
  await raiseRecordedCounters(backup, { id: companyId, nextReceiptNo: 5 });
  await raiseRecordedCounters(live, { id: companyId, nextReceiptNo: 7000 });

  await copyMissingFiles(backup, live);

  assert.deepEqual(await readRecordedCounters(live, companyId), { nextReceiptNo: 7000 });
});

test('a recorded counter never decreases', async (context) => {
  const storage = await createStorage(context);
  await raiseRecordedCounters(storage, { id: companyId, nextQuoteNo: 3, nextReceiptNo: 7000 });

  await raiseRecordedCounters(storage, { id: companyId, nextQuoteNo: 4, nextReceiptNo: 5 });

  assert.deepEqual(await readRecordedCounters(storage, companyId), { nextQuoteNo: 4, nextReceiptNo: 7000 });
});

test('restoring a backup that is a day old skips 2,440 numbers', () => {
  assert.equal(getSkipCount(DAY_MS), 2440);
});
