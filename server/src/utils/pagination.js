import { createIntegerSchema, makeOptional, parseSearchTerms, shortTextSchema } from '@hoistbook/domain';
import * as z from 'zod';

function decodeCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return null;
  }
}

/** Builds the query schema of a list route. `keySchemas` describe the sort key that its cursor encodes. */
export function createListQuerySchema(keySchemas) {
  return z.object({
    pageSize: createIntegerSchema({ min: 1, max: 200 }).default(50),
    cursor: makeOptional(
      z.string().transform(decodeCursor).pipe(z.tuple(keySchemas, 'cursor is not a nextCursor value')),
    ),
    search: makeOptional(shortTextSchema),
  });
}

/** Builds a list response from up to `pageSize + 1` rows. */
export function buildPage(rows, pageSize, getSortKey) {
  const items = rows.slice(0, pageSize);
  const hasMore = rows.length > pageSize;
  const nextCursor = hasMore ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString('base64url') : null;
  return { items, nextCursor };
}

/** Returns the LIKE pattern for text that contains `term`. */
export function buildContainsPattern(term) {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

/** Returns a LIKE pattern for each term of `search`, longest first, or null when there is no term. */
export function buildSearchPatterns(search) {
  const terms = parseSearchTerms(search ?? '').sort((left, right) => right.length - left.length);
  return terms.length > 0 ? terms.map(buildContainsPattern) : null;
}
