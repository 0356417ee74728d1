// Every stored value is `{ formatVersion, data }`. Keys with a user's data start with that user's id.

const FORMAT_VERSION = 1;

export function serializeValue(data) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Throws when `text` is not JSON or has another format version. */
export function parseValue(text) {
  const { formatVersion, data } = JSON.parse(text);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`stored value has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`);
  }
  return data;
}

/** Returns undefined where `parseValue` throws. */
export function parseOptionalValue(text) {
  try {
    return parseValue(text);
  } catch {
    return undefined;
  }
}

/** Resolves to undefined when the value of `key` is missing or malformed. For values that can be fetched again. */
export async function readOptionalValue(storage, key) {
  return parseOptionalValue(await storage.getItem(key));
}

export async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeysWithPrefix(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
