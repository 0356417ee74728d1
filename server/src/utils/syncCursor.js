import { makeOptional } from '@hoistbook/domain';
import * as z from 'zod';

// A cursor holds two company versions: `afterVersion`, through which the client has every change, and `baseVersion`,
// at which the client started its cache.

export function formatSyncCursor({ afterVersion, baseVersion }) {
  return `${afterVersion}-${baseVersion}`;
}

function parseSyncCursor(cursor) {
  const [afterVersion, baseVersion] = cursor.split('-').map(Number);
  return { afterVersion, baseVersion };
}

export const syncQuerySchema = z.object({
  cursor: makeOptional(
    z
      .string()
      .regex(/^\d{1,15}-\d{1,15}$/, 'cursor is not a value from GET /sync')
      .transform(parseSyncCursor),
  ),
  // An updated app sets this to get every record again, with the fields and types that it could not store before.
  isRefresh: z.stringbool().optional(),
});
