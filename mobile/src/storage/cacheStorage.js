// Each shard is stored at `<cacheKey>/<tableName>/<shardKey>`. The header, at `<cacheKey>`, has the cache's other fields
// and lists the shards, so that a missing one is detected.

import { createEmptyCache, TABLE_NAMES } from '../store/cacheSlice';
import { createSerialQueue } from '../utils/createSerialQueue';
import { parseValue, removeKeysWithPrefix, serializeValue } from './storedValues';

function listChangedShards({ cacheKey, tables }, savedTables) {
  return TABLE_NAMES.flatMap((tableName) => {
    const table = tables[tableName];
    const savedTable = savedTables[tableName];
    return Object.keys({ ...savedTable, ...table })
      .filter((shardKey) => table[shardKey] !== savedTable[shardKey])
      .map((shardKey) => [`${cacheKey}/${tableName}/${shardKey}`, serializeValue(table[shardKey] ?? {}, 'cache')]);
  });
}

function buildHeader({ tables, ...fields }) {
  const shardPaths = TABLE_NAMES.flatMap((tableName) =>
    Object.keys(tables[tableName]).map((shardKey) => `${tableName}/${shardKey}`),
  );
  return { ...fields, shardPaths };
}

/** The `syncVersion` of 0 lets the server's copy replace a migrated record. */
function migrateRecord({ migrateItem }, tableName, record) {
  return { ...migrateItem(record, tableName), syncVersion: 0 };
}

function parseShard(text, tableName) {
  const value = parseValue(text, 'cache');
  const migrateEntry = ([id, record]) => [id, migrateRecord(value, tableName, record)];
  return value.isOutdated ? Object.fromEntries(Object.entries(value.data).map(migrateEntry)) : value.data;
}

function parseHeader(text) {
  const value = parseValue(text, 'cache');
  const { company } = value.data;
  return value.isOutdated
    ? { ...value.data, company: company && migrateRecord(value, 'company', company), needsRefresh: true }
    : value.data;
}

async function readCache(storage, cacheKey) {
  const headerText = await storage.getItem(cacheKey);
  if (headerText === null) {
    return createEmptyCache(cacheKey);
  }
  const { shardPaths, ...fields } = parseHeader(headerText);
  const cache = { ...createEmptyCache(cacheKey), ...fields };
  for (const [key, text] of await storage.multiGet(shardPaths.map((shardPath) => `${cacheKey}/${shardPath}`))) {
    const [tableName, shardKey] = key.split('/').slice(-2);
    cache.tables[tableName][shardKey] = Object.freeze(parseShard(text, tableName));
  }
  return cache;
}

export function createCacheStorage({ storage, logger }) {
  const enqueueTask = createSerialQueue();
  const savedCaches = new Map();

  /** An unreadable cache is replaced by an empty one, which the next sync fills. */
  async function loadCache(cacheKey) {
    const cache = await readCache(storage, cacheKey).catch(async (error) => {
      logger.logError(`cannot read cache ${cacheKey}`, error);
      await removeKeysWithPrefix(storage, cacheKey);
      return createEmptyCache(cacheKey);
    });
    savedCaches.set(cacheKey, cache);
    return cache;
  }

  /** Writes the cursor last: after an interruption, the next sync repeats the changes that were not stored. */
  async function saveCache(cache) {
    const savedCache = savedCaches.get(cache.cacheKey);
    if (!savedCache || savedCache === cache) {
      return;
    }
    const changedShards = listChangedShards(cache, savedCache.tables);
    if (changedShards.length > 0) {
      await storage.multiSet(changedShards);
    }
    await storage.setItem(cache.cacheKey, serializeValue(buildHeader(cache), 'cache'));
    savedCaches.set(cache.cacheKey, cache);
  }

  /** Deletes every stored value whose key starts with `prefix`. Later saves of those caches do nothing. */
  async function deleteValues(prefix) {
    for (const cacheKey of savedCaches.keys()) {
      if (cacheKey.startsWith(prefix)) {
        savedCaches.delete(cacheKey);
      }
    }
    await removeKeysWithPrefix(storage, prefix);
  }

  return {
    loadCache: (cacheKey) => enqueueTask(() => loadCache(cacheKey)),
    saveCache: (cache) => enqueueTask(() => saveCache(cache)),
    deleteValues: (prefix) => enqueueTask(() => deleteValues(prefix)),
  };
}
