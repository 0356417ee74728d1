import { shortTextSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as idempotencyModel from '../models/idempotencyModel.js';
import { parseInput } from '../utils/assertions.js';
import { FieldConflictError, ValidationError } from '../utils/errors.js';

const keyHeaderSchema = z.object({ 'idempotency-key': shortTextSchema.optional() });

/**
 * Resolves to the request's Idempotency-Key as `{ key, storedKey }`. Both are optional.
 * An earlier statement of the caller's transaction must take a lock that serializes requests with the same key.
 */
export async function findRequestKey({ db, request, userId }) {
  const { 'idempotency-key': key } = parseInput(keyHeaderSchema, request.headers);
  return { key, storedKey: key && (await idempotencyModel.findKey(db, { userId, key })) };
}

/**
 * Calls `write` unless `findRequestKey` found a `storedKey`. Returns the result of `write`, which is the written record
 * or its id, or for a repeated request that id.
 */
export async function writeOnce({ db, request, userId, sessionId, companyId = null }, { key, storedKey }, write) {
  if (!key) {
    return write();
  }
  const requestLine = `${request.method} ${request.path}`;
  if (!storedKey) {
    const insertKey = (fields) =>
      idempotencyModel.insertKeyOnCommit(db, { userId, key, sessionId, companyId, requestLine, ...fields });
    const result = await write().catch((error) => {
      if (error instanceof FieldConflictError && error.isPartlyApplied) {
        insertKey({ recordId: error.responseId, conflict: error.details });
      }
      throw error;
    });
    insertKey({ recordId: result?.id ?? result });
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
