// A route definition has these keys:
//   method, path       The Express method and path. Every path parameter is a UUID.
//   query, body        Zod schemas. The controller gets their output.
//   bodyParser         The Express handlers that read the body. The default is `parseJsonBody`.
//   middleware         Express handlers that run after it.
//   permission         For company routes: the caller's role must have it.
//   allowsReadOnly     For company writes: the write also works without a plan.
//   controller         Takes the context. Returns the response body, or for a write the id of the written record.
//   findRecord         For writes: takes the context and that id, and returns the record as the caller may read it.
//   presentRecord      For company writes: replaces `findRecord` when the controller returns the stored record itself.
//   status             The success status. The default is 200, and an undefined body gives 204.

import { hasPermission, idSchema, isCompanyReadOnly } from '@hoistbook/domain';

import { assertPermission, authenticateMember, authenticateUser } from '../middleware/authentication.js';
import { findRequestKey, writeOnce } from '../middleware/idempotency.js';
import { parseJsonBody } from '../middleware/jsonBody.js';
import * as companyModel from '../models/companyModel.js';
import * as userModel from '../models/userModel.js';
import { parseInput, requireRecord } from '../utils/assertions.js';
import { FieldConflictError, NotFoundError, PlanLimitError } from '../utils/errors.js';

function parsePathParameters(params) {
  const parseId = (value) => requireRecord(idSchema.safeParse(value).data, 'record', value);
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, parseId(value)]));
}

/** Calls the controller with the validated input. `writtenAt` is the body's `updatedAt`, capped at the current time. */
function callController(definition, context) {
  const { request } = context;
  const params = parsePathParameters(request.params);
  const query = definition.query && parseInput(definition.query, request.query);
  const body = definition.body && parseInput(definition.body, request.body ?? {});
  const now = new Date().toISOString();
  const writtenAt = body?.updatedAt && body.updatedAt < now ? body.updatedAt : now;
  const [acceptedLanguage] = request.acceptsLanguages();
  return definition.controller({ ...context, params, query, body, writtenAt, acceptedLanguage });
}

function defineRoute(definition, getResponseBody) {
  const { bodyParser = parseJsonBody, middleware = [], status = 200 } = definition;

  async function handleRequest(request, response) {
    const { services } = request.app.locals;
    response.status(status).set('Cache-Control', 'no-store');
    const responseBody = await getResponseBody({ request, response, services, db: services.database });
    if (response.headersSent) {
      return;
    }
    if (responseBody === undefined) {
      response.status(204).end();
    } else {
      response.json(responseBody);
    }
  }

  return { ...definition, handlers: [bodyParser, ...middleware, handleRequest] };
}

export function definePublicRoute(definition) {
  return defineRoute(definition, (context) => callController(definition, context));
}

/** A route for a signed-in user, outside any transaction. */
export function defineUserRoute(definition) {
  return defineRoute(definition, async (context) => {
    const user = await authenticateUser(context);
    return callController(definition, { ...context, ...user, db: context.db.scopeTo(user.userId) });
  });
}

/** An idempotent write in a transaction that locks the user's row. */
export function defineUserWrite(definition) {
  return defineRoute(definition, async (requestContext) => {
    const user = await authenticateUser(requestContext);
    await requestContext.services.writeLimiter.countWrites(user.userId, 1);
    return requestContext.db.scopeTo(user.userId).runTransaction(async (db) => {
      requireRecord(await userModel.lockUser(db, user.userId), 'user', user.userId);
      const context = { ...requestContext, ...user, db };
      const recordId = await writeOnce(context, await findRequestKey(context), () =>
        callController(definition, context),
      );
      return definition.findRecord?.(context, recordId);
    });
  });
}

/** A route for a company's member, outside any transaction. */
export function defineCompanyRoute(definition) {
  return defineRoute(definition, async (context) => {
    const member = await authenticateMember(context);
    assertPermission(member.role, definition.permission);
    return callController(definition, { ...context, ...member, db: context.db.scopeTo(member.companyId) });
  });
}

async function runCompanyWrite(definition, context) {
  const { role, company } = context;
  assertPermission(role, definition.permission);
  if (!definition.allowsReadOnly && isCompanyReadOnly(company, Date.now())) {
    throw new PlanLimitError('read_only', `company ${company.id} has no active plan`);
  }
  try {
    return await callController(definition, context);
  } catch (error) {
    if (error instanceof NotFoundError) {
      // A phone cannot derive this, because the role may have changed since its last sync.
      error.details.mayBeHidden ??= !hasPermission(role, 'viewAllOrders');
    }
    throw error;
  }
}

/** Resolves to `{ record }`, and after a partly applied edit also to its `conflict`, so that the transaction commits. */
async function writeRecord(definition, requestKey, context) {
  try {
    const result = await writeOnce(context, requestKey, () => runCompanyWrite(definition, context));
    const getRecord = result?.id ? definition.presentRecord : definition.findRecord;
    return { record: await getRecord?.(context, result) };
  } catch (error) {
    if (!(error instanceof FieldConflictError)) {
      throw error;
    }
    return { record: await definition.findRecord(context, error.responseId), conflict: error };
  }
}

/** An idempotent write in a transaction that locks the company's row. Changed rows take `context.syncVersion`. */
export function defineCompanyWrite(definition) {
  return defineRoute(definition, async (requestContext) => {
    const member = await authenticateMember(requestContext);
    const { userId, sessionId, companyId } = member;
    await requestContext.services.writeLimiter.countWrites(userId, 1);
    const { record, conflict } = await requestContext.db.scopeTo(companyId).runTransaction(async (db) => {
      const [syncVersion, requestKey] = await Promise.all([
        companyModel.takeSyncVersion(db, companyId),
        // It must follow the lock, so that it sees the key of a concurrent request.
        findRequestKey({ ...requestContext, db, userId }),
      ]);
      requireRecord(syncVersion, 'company', companyId);
      // A write that committed since the authentication can have changed the company or the caller's role.
      const isMemberCurrent = syncVersion === member.companyVersion + 1;
      const { role, company } = isMemberCurrent
        ? member
        : await authenticateMember({ ...requestContext, db }, companyId);
      return writeRecord(definition, requestKey, {
        ...requestContext,
        db,
        userId,
        sessionId,
        role,
        companyId,
        company,
        syncVersion,
      });
    });
    if (conflict) {
      conflict.details.record = record ?? null;
      throw conflict;
    }
    return record;
  });
}
