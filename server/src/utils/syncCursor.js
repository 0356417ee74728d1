import { makeOptional } from '@hoistbook/domain';
import * as z from 'zod';

// A cursor holds two company versions: `afterVersion`, through which the client has every change, and `baseVersion`,
// at which the client started its cache. One write can change more orders than fit in a page. With `afterOrderId`, the
// client still lacks the orders of `afterVersion` that have a higher id.

const CURSOR_PATTERN = /^(\d{1,15})-(\d{1,15})(?:-([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/;

export function formatSyncCursor({ afterVersion, baseVersion, afterOrderId }) {
  return `${afterVersion}-${baseVersion}${afterOrderId ? `-${afterOrderId}` : ''}`;
}

function parseSyncCursor(cursor) {
  const [, afterVersion, baseVersion, afterOrderId] = CURSOR_PATTERN.exec(cursor);
  return { afterVersion: Number(afterVersion), baseVersion: Number(baseVersion), afterOrderId };
}

export const syncQuerySchema = z.object({
  cursor: makeOptional(
    z.string().regex(CURSOR_PATTERN, 'cursor is not a value from GET /sync').transform(parseSyncCursor),
  ),
  // An updated app sets this to get every record again, with the fields and types that it could not store before.
  isRefresh: z.stringbool().optional(),
});
