// A table holds the records of one type as `{ [shardKey]: { [id]: record } }`, in up to 256 shards.
// A change then copies one small shard in memory and rewrites one small value in storage.

import { weakMapMemoize } from '@reduxjs/toolkit';

const listShardRecords = weakMapMemoize(Object.values);

function getShardKey(id) {
  return id.slice(-2);
}

export function getRecord(table, id) {
  return id ? table[getShardKey(id)]?.[id] : undefined;
}

export function listRecords(table) {
  return [].concat(...Object.values(table).map((shard) => listShardRecords(shard)));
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
