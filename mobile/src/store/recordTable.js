// A table holds the records of one type as `{ [shardKey]: { [id]: record } }`, in up to 256 shards.
// A change then copies one small shard in memory and rewrites one small value in storage.

const recordsByShard = new WeakMap();

function listShardRecords(shard) {
  if (!recordsByShard.has(shard)) {
    recordsByShard.set(shard, Object.values(shard));
  }
  return recordsByShard.get(shard);
}

function getShardKey(id) {
  return id.slice(-2);
}

export function getRecord(table, id) {
  return id ? table[getShardKey(id)]?.[id] : undefined;
}

export function listRecords(table) {
  return [].concat(...Object.values(table).map(listShardRecords));
}

/** Lists the records whose `fieldName` is `value`. */
export function listRecordsByField(table, fieldName, value) {
  return listRecords(table).filter((record) => record[fieldName] === value);
}

/** `draftTable` is an Immer draft. */
export function putRecord(draftTable, record) {
  const shardKey = getShardKey(record.id);
  draftTable[shardKey] ??= {};
  draftTable[shardKey][record.id] = record;
}

/** `draftTable` is an Immer draft. */
export function deleteRecord(draftTable, id) {
  delete draftTable[getShardKey(id)]?.[id];
}

/** Edits a copy of `tables`, and copies each changed shard once. `editor.tables` has the result so far. */
export function createTablesEditor(tables) {
  const editedTables = { ...tables };

  function getWritableShard(tableName, id) {
    const shardKey = getShardKey(id);
    if (editedTables[tableName] === tables[tableName]) {
      editedTables[tableName] = { ...tables[tableName] };
    }
    if (editedTables[tableName][shardKey] === tables[tableName][shardKey]) {
      editedTables[tableName][shardKey] = { ...tables[tableName][shardKey] };
    }
    const shard = editedTables[tableName][shardKey];
    recordsByShard.delete(shard);
    return shard;
  }

  return {
    tables: editedTables,
    getRecord: (tableName, id) => getRecord(editedTables[tableName], id),
    putRecord(tableName, record) {
      getWritableShard(tableName, record.id)[record.id] = record;
    },
    deleteRecord(tableName, id) {
      delete getWritableShard(tableName, id)[id];
    },
  };
}
