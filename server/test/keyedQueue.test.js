import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { createKeyedQueue } from '../src/utils/createKeyedQueue.js';

const createQueue = (options) =>
  createKeyedQueue({ concurrency: 1, maxWaitingCount: 5, timeoutMs: 10_000, ...options });
const runStalledTask = () => new Promise(() => {});

test('the tasks of one key run one after another', async () => {
  const runTask = createQueue();
  const steps = [];
  async function recordSteps(name) {
    steps.push(`start ${name}`);
    await setImmediate();
    steps.push(`end ${name}`);
  }

  await Promise.all(['a', 'b'].map((name) => runTask('key', () => recordSteps(name))));

  assert.deepEqual(steps, ['start a', 'end a', 'start b', 'end b']);
});

test('a task runs after one that failed', async () => {
  const runTask = createQueue();

  const results = await Promise.allSettled([runTask('key', () => assert.fail()), runTask('key', () => 'result')]);

  assert.equal(results[1].value, 'result');
});

test('a task past maxWaitingCount rejects with status 503', async () => {
  const runTask = createQueue({ maxWaitingCount: 0 });
  runTask('key', runStalledTask);

  await assert.rejects(runTask('key', assert.fail), { status: 503 });
});

test('a task that has waited for timeoutMs rejects with status 503', async () => {
  const runTask = createQueue({ timeoutMs: 1 });
  runTask('key', runStalledTask);

  await assert.rejects(runTask('key', assert.fail), { status: 503 });
});
