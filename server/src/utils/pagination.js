import { createIntegerSchema, makeOptional, putRecordFirst, shortTextSchema } from '@hoistbook/domain';
import * as z from 'zod';

import { takePageRows } from './pageBytes.js';

const CURSOR_MESSAGE = 'cursor is not a nextCursor value';
// The sort key of an exact match, which precedes all other rows.
const EXACT_MATCH_KEY = 'exact';

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

function createCursorSchema(sortKeySchema) {
  return makeOptional(z.string().transform(decodeCursor).pipe(sortKeySchema));
}

/** Builds the query schema of a list route. `keySchemas` describe the sort key that its cursor encodes. */
export function createListQuerySchema(keySchemas) {
  return z.object({
    pageSize: createIntegerSchema({ min: 1, max: 200 }).default(50),
    cursor: createCursorSchema(z.tuple(keySchemas, CURSOR_MESSAGE)),
    search: makeOptional(shortTextSchema),
  });
}

/** Like `createListQuerySchema`, for a route that returns `loadSearchPage`. */
export function createSearchQuerySchema(keySchemas) {
  const sortKeySchema = z.union([z.tuple(keySchemas), z.literal(EXACT_MATCH_KEY)], CURSOR_MESSAGE);
  return createListQuerySchema(keySchemas).extend({ cursor: createCursorSchema(sortKeySchema) });
}

/** Builds a list response from up to `pageSize + 1` rows. A page of large records has fewer items. */
export function buildPage(rows, pageSize, getSortKey) {
  const items = takePageRows(rows.slice(0, pageSize));
  const hasMore = rows.length > items.length;
  const nextCursor = hasMore ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url') : null;
  return { items, nextCursor };
}

/** Builds a page of the list that starts with the optional `exactMatch`, and continues with those of `listRows`. */
export async function loadSearchPage({ cursor, pageSize }, { exactMatch, listRows, getSortKey }) {
  // One more row than `buildPage` needs, because the exact match can be among them.
  const rows = await listRows({ cursor: cursor === EXACT_MATCH_KEY ? null : cursor, rowCount: pageSize + 2 });
  const pageRows = cursor ? rows.filter(({ id }) => id !== exactMatch?.id) : putRecordFirst(exactMatch, rows);
  return buildPage(pageRows, pageSize, (row) => (row === exactMatch ? EXACT_MATCH_KEY : getSortKey(row)));
}
