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

/** Resolves to undefined when `key` is missing or unreadable. For values that can be fetched again. */
export async function readOptionalValue(storage, key) {
  try {
    return parseValue(await storage.getItem(key));
  } catch {
    return undefined;
  }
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
