import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';

import { setUpTestServer } from './support/testServer.js';

const UNIQUE_VIOLATION = '23505';
const INSERT_NUMBER = 'INSERT INTO numbers VALUES ($1)';

const { database } = (await setUpTestServer()).services;
await database.execute('CREATE TABLE numbers (value integer PRIMARY KEY)');
beforeEach(() => database.execute('DELETE FROM numbers'));

const insertNumber = (db, value) => db.execute(INSERT_NUMBER, [value]);

async function listNumbers(db) {
  const rows = await db.queryRows('SELECT value FROM numbers ORDER BY value');
  return rows.map((row) => row.value);
}

test('the statements of a Promise.all run in their order', async () => {
  const [earlierNumbers, , laterNumbers] = await database.runTransaction((db) =>
    Promise.all([listNumbers(db), insertNumber(db, 1), listNumbers(db)]),
  );

  assert.deepEqual(earlierNumbers, []);
  assert.deepEqual(laterNumbers, [1]);
});

test('a statement that follows a failed one rejects with the error of the failed one', async () => {
  const transactionPromise = database.runTransaction(async (db) => {
    const [, , laterResult] = await Promise.allSettled([insertNumber(db, 1), insertNumber(db, 1), listNumbers(db)]);
    throw laterResult.reason;
  });

  await assert.rejects(transactionPromise, { code: UNIQUE_VIOLATION });
});

test('a transaction rejects when its function ignores a failed statement', async () => {
  const transactionPromise = database.runTransaction((db) =>
    Promise.allSettled([insertNumber(db, 1), insertNumber(db, 1)]),
  );

  await assert.rejects(transactionPromise, { code: UNIQUE_VIOLATION });
});

test('a function that continues after the rollback stores nothing', async () => {
  let insertPromise;

  const transactionPromise = database.runTransaction(async (db) => {
    insertPromise = insertNumber(db, 1).then(() => insertNumber(db, 2));
    await Promise.all([insertPromise, Promise.reject(new Error('validation failed'))]);
  });

  await assert.rejects(transactionPromise, /validation failed/);
  await assert.rejects(insertPromise, /was sent after its transaction ended/);
  assert.deepEqual(await listNumbers(database), []);
});

test('a statement of executeOnCommit commits with the transaction', async () => {
  await database.runTransaction(async (db) => db.executeOnCommit(INSERT_NUMBER, [1]));

  assert.deepEqual(await listNumbers(database), [1]);
});

test('a failed statement of executeOnCommit rolls back the transaction', async () => {
  const transactionPromise = database.runTransaction(async (db) => {
    await insertNumber(db, 1);
    db.executeOnCommit(INSERT_NUMBER, [1]);
  });

  await assert.rejects(transactionPromise, { code: UNIQUE_VIOLATION });
  assert.deepEqual(await listNumbers(database), []);
});
