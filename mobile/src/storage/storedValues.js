// Every stored value is `{ formatVersion, data }`. Keys with a user's data start with that user's id.
// `formatName` is a key of MIGRATIONS.

import { MIGRATIONS } from './migrations';

const getFormatVersion = (formatName) => MIGRATIONS[formatName].length + 1;

export function serializeValue(data, formatName = 'other') {
  return JSON.stringify({ formatVersion: getFormatVersion(formatName), data });
}

/**
 * Returns the stored `data`, whether it `isOutdated`, and `migrateItem`, which brings one of its items to the current
 * version. Throws when `text` is not JSON, or is from a later version of the app.
 */
export function parseValue(text, formatName) {
  const { formatVersion, data } = JSON.parse(text);
  const currentVersion = getFormatVersion(formatName);
  if (!(formatVersion >= 1 && formatVersion <= currentVersion)) {
    throw new Error(`${formatName} has formatVersion ${formatVersion}, expected 1 to ${currentVersion}`);
  }
  const migrations = MIGRATIONS[formatName].slice(formatVersion - 1);
  const migrateItem = (item, itemName) => migrations.reduce((result, migrate) => migrate(result, itemName), item);
  return { data, isOutdated: migrations.length > 0, migrateItem };
}

/** Resolves to undefined when the value of `key` is missing or unreadable. For values that can be fetched again. */
export async function readOptionalValue({ storage, logger }, key, formatName = 'other') {
  const text = await storage.getItem(key);
  if (text === null) {
    return undefined;
  }
  try {
    const { data, migrateItem } = parseValue(text, formatName);
    return migrateItem(data);
  } catch (error) {
    logger.logError(`cannot read stored value ${key}`, error);
    return undefined;
  }
}

/**
 * Reads the values whose keys start with `prefix`, each an item or an array of items that match `itemSchema`.
 * Resolves to `{ items, unreadableValues }`. For values that exist only on this phone.
 */
export async function readStoredItems({ storage, logger }, { prefix, formatName, itemSchema }) {
  const items = [];
  const unreadableValues = [];
  for (const [key, text] of await storage.multiGet(await listKeys(storage, prefix))) {
    try {
      const { data, migrateItem } = parseValue(text, formatName);
      items.push(...[data].flat().map((item) => itemSchema.parse(migrateItem(item))));
    } catch (error) {
      logger.logError(`cannot read stored value ${key}`, error);
      unreadableValues.push({ key, text });
    }
  }
  return { items, unreadableValues };
}

async function listKeys(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeysWithPrefix(storage, prefix) {
  const keys = await listKeys(storage, prefix);
  if (keys.length > 0) {
    await storage.multiRemove(keys);
  }
}
