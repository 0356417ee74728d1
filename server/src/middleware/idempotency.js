import { shortTextSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as idempotencyModel from '../models/idempotencyModel.js';
import { parseInput } from '../utils/assertions.js';
import { FieldConflictError, ValidationError } from '../utils/errors.js';

const keyHeaderSchema = z.object({ 'idempotency-key': shortTextSchema.optional() });

/**
 * Calls `write` unless the request's Idempotency-Key is stored. Returns the result of `write`, which is the written
 * record or its id, or for a repeated request that id.
 * The caller's transaction must hold a lock that serializes requests with the same key.
 */
export async function writeOnce({ db, request, userId, sessionId, companyId = null }, write) {
  const { 'idempotency-key': key } = parseInput(keyHeaderSchema, request.headers);
  if (!key) {
    return write();
  }
  const requestLine = `${request.method} ${request.path}`;
  const storedKey = await idempotencyModel.findKey(db, { userId, key });
  if (!storedKey) {
    const insertKey = (fields) =>
      idempotencyModel.insertKey(db, { userId, key, sessionId, companyId, requestLine, ...fields });
    const result = await write().catch(async (error) => {
      if (error instanceof FieldConflictError && error.isPartlyApplied) {
        await insertKey({ recordId: error.responseId, conflict: error.details });
      }
      throw error;
    });
    await insertKey({ recordId: result?.id ?? result });
    return result;
  }
  if (storedKey.requestLine !== requestLine || storedKey.companyId !== companyId) {
    throw new ValidationError({ 'idempotency-key': `key was already used for ${storedKey.requestLine}` });
  }
  if (storedKey.conflict) {
    throw new FieldConflictError({ responseId: storedKey.recordId, ...storedKey.conflict });
  }
  return storedKey.recordId;
}
