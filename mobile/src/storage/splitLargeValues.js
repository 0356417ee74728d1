// Android cannot read a value of more than 2 MB. So a long value is stored in parts, at `<key>#part/<id>/<index>`, and
// `key` holds the manifest `parts:<id>:<count>`. The manifest is written last and each write has a new id, so that an
// interrupted write leaves the previous value whole.

import { randomUUID } from 'expo-crypto';

// A UTF-16 code unit takes at most 3 bytes, so a part is under 1 MB.
const MAX_PART_LENGTH = 330_000;
const PART_SEPARATOR = '#part/';
const MANIFEST_PATTERN = /^parts:(.+):(\d+)$/;

const isPartKey = (key) => key.includes(PART_SEPARATOR);

/** Never splits a surrogate pair, whose halves the native side would replace. */
function splitText(text) {
  const parts = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const endsWithinPair = text.codePointAt(startIndex + MAX_PART_LENGTH - 1) > 0xffff;
    const endIndex = startIndex + MAX_PART_LENGTH - (endsWithinPair ? 1 : 0);
    parts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return parts;
}

/** Returns no keys when `storedText` is not a manifest. */
function listPartKeys(key, storedText) {
  const [, id, partCount = 0] = MANIFEST_PATTERN.exec(storedText) ?? [];
  return Array.from({ length: Number(partCount) }, (_, index) => `${key}${PART_SEPARATOR}${id}/${index}`);
}

/** Returns `storage` with methods that take values of any length. */
export function splitLargeValues(storage) {
  const partKeysByKey = new Map();
  let loadPromise = null;

  /** Fills `partKeysByKey`, and deletes the parts that an interrupted write left. */
  async function loadPartKeys() {
    const partKeys = (await storage.getAllKeys()).filter(isPartKey);
    for (const key of new Set(partKeys.map((partKey) => partKey.split(PART_SEPARATOR)[0]))) {
      partKeysByKey.set(key, listPartKeys(key, await storage.getItem(key)));
    }
    const usedKeys = new Set([...partKeysByKey.values()].flat());
    await removeParts(partKeys.filter((partKey) => !usedKeys.has(partKey)));
  }

  /** Returns `write` as a function that first waits for `loadPartKeys`. */
  function defineWrite(write) {
    return async (...writeArguments) => {
      loadPromise ??= loadPartKeys().catch((error) => {
        loadPromise = null;
        throw error;
      });
      await loadPromise;
      await write(...writeArguments);
    };
  }

  async function removeParts(partKeys) {
    if (partKeys.length > 0) {
      await storage.multiRemove(partKeys);
    }
  }

  /** Deletes the previous parts of `keys`, after their values were replaced or removed. */
  function removePreviousParts(keys) {
    const partKeys = keys.flatMap((key) => partKeysByKey.get(key) ?? []);
    keys.forEach((key) => partKeysByKey.delete(key));
    return removeParts(partKeys);
  }

  async function setLongItem(key, text) {
    const parts = splitText(text);
    const manifest = `parts:${randomUUID()}:${parts.length}`;
    const partKeys = listPartKeys(key, manifest);
    try {
      await storage.multiSet(partKeys.map((partKey, index) => [partKey, parts[index]]));
      await storage.setItem(key, manifest);
    } catch (error) {
      await removeParts(partKeys);
      throw error;
    }
    const previousPartKeys = partKeysByKey.get(key) ?? [];
    partKeysByKey.set(key, partKeys);
    await removeParts(previousPartKeys);
  }

  async function setItem(key, text) {
    if (text.length > MAX_PART_LENGTH) {
      await setLongItem(key, text);
    } else {
      await storage.setItem(key, text);
      await removePreviousParts([key]);
    }
  }

  async function multiSet(pairs) {
    const shortPairs = pairs.filter(([, text]) => text.length <= MAX_PART_LENGTH);
    if (shortPairs.length > 0) {
      await storage.multiSet(shortPairs);
      await removePreviousParts(shortPairs.map(([key]) => key));
    }
    for (const [key, text] of pairs.filter(([, text]) => text.length > MAX_PART_LENGTH)) {
      await setLongItem(key, text);
    }
  }

  async function removeItem(key) {
    await storage.removeItem(key);
    await removePreviousParts([key]);
  }

  async function multiRemove(keys) {
    await storage.multiRemove(keys);
    await removePreviousParts(keys);
  }

  /** When a part is missing, it resolves to the manifest, which callers treat like any other unreadable value. */
  async function joinParts(key, storedText) {
    if (!MANIFEST_PATTERN.test(storedText)) {
      return storedText;
    }
    const parts = (await storage.multiGet(listPartKeys(key, storedText))).map(([, part]) => part);
    return parts.every(Boolean) ? parts.join('') : storedText;
  }

  return {
    getAllKeys: async () => (await storage.getAllKeys()).filter((key) => !isPartKey(key)),
    getItem: async (key) => joinParts(key, await storage.getItem(key)),
    multiGet: async (keys) =>
      Promise.all((await storage.multiGet(keys)).map(async ([key, text]) => [key, await joinParts(key, text)])),
    setItem: defineWrite(setItem),
    multiSet: defineWrite(multiSet),
    removeItem: defineWrite(removeItem),
    multiRemove: defineWrite(multiRemove),
  };
}
