import { Buffer } from 'node:buffer';

import { splitLargeValues } from '../../src/storage/splitLargeValues';
import { createMemoryStorage } from '../support/memoryStorage';

const LONG_TEXT = '語'.repeat(800_000);

async function createStorageWithLongValue(text = LONG_TEXT) {
  const deviceStorage = createMemoryStorage();
  await splitLargeValues(deviceStorage).setItem('key', text);
  return { deviceStorage, values: deviceStorage.values, storage: splitLargeValues(deviceStorage) };
}

test('no stored value exceeds 1 MB', async () => {
  const { values } = await createStorageWithLongValue();

  expect(Math.max(...[...values.values()].map((text) => Buffer.byteLength(text)))).toBeLessThan(1_000_000);
});

test('a long value is one key with its whole text after a restart', async () => {
  const { storage } = await createStorageWithLongValue();

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([['key', LONG_TEXT]]);
});

test('no part ends within an emoji', async () => {
  const { values } = await createStorageWithLongValue(`x${'🔧'.repeat(400_000)}`);

  expect([...values.values()].every((text) => text.isWellFormed())).toBe(true);
});

test.each([
  ['setItem', ['key', 'short'], 1],
  ['setItem', ['key', 'x'.repeat(400_000)], 3],
  ['multiSet', [[['key', 'short']]], 1],
  ['removeItem', ['key'], 0],
  ['multiRemove', [['key']], 0],
])('%s deletes the previous parts (case %#)', async (methodName, methodArguments, expectedKeyCount) => {
  const { storage, values } = await createStorageWithLongValue();

  await storage[methodName](...methodArguments);

  expect(values.size).toBe(expectedKeyCount);
});

describe('a write that is interrupted before its manifest', () => {
  async function restartDuringWrite() {
    const { deviceStorage, values } = await createStorageWithLongValue();
    await new Promise((resolve) => {
      const setItem = () => new Promise(() => resolve());
      splitLargeValues({ ...deviceStorage, setItem }).setItem('key', 'x'.repeat(400_000));
    });
    return { values, storage: splitLargeValues(deviceStorage) };
  }

  test('keeps the previous value', async () => {
    const { storage } = await restartDuringWrite();

    expect(await storage.getItem('key')).toBe(LONG_TEXT);
  });

  test('leaves no part once the value is removed', async () => {
    const { storage, values } = await restartDuringWrite();

    await storage.removeItem('key');

    expect(values.size).toBe(0);
  });
});

test('a value with a missing part is not valid JSON', async () => {
  const { storage, values } = await createStorageWithLongValue(JSON.stringify(LONG_TEXT));
  values.delete([...values.keys()][1]);

  const text = await storage.getItem('key');

  expect(() => JSON.parse(text)).toThrow(SyntaxError);
});
