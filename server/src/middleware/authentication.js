import { hasPermission, idSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as sessionModel from '../models/sessionModel.js';
import { parseInput } from '../utils/assertions.js';
import { ForbiddenError, NotMemberError, UnauthorizedError, ValidationError } from '../utils/errors.js';

const companyHeaderSchema = z.object({ 'x-company-id': idSchema.optional() });

function readSessionId({ request, services }) {
  const [, token] = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  if (!token) {
    throw new UnauthorizedError('Authorization header has no bearer token');
  }
  const { sessionId } = services.tokenService.verifyToken({ audience: 'access', token });
  return sessionId;
}

/** Returns `{ userId, sessionId }`. The session is read on each request, so that signing out applies at once. */
export async function authenticateUser(context) {
  const sessionId = readSessionId(context);
  const session = await sessionModel.findSession(context.db, sessionId);
  if (!session) {
    throw new UnauthorizedError('session has ended');
  }
  return { userId: session.userId, sessionId };
}

/** Returns `{ userId, sessionId, role, roleVersion, companyId, companyVersion, company }` for the request's company. */
export async function authenticateMember(context, knownCompanyId) {
  const sessionId = readSessionId(context);
  const { 'x-company-id': companyId = knownCompanyId } = parseInput(companyHeaderSchema, context.request.headers);
  const rows = await sessionModel.listSessionMemberships(context.db, { sessionId, companyId });
  if (rows.length === 0) {
    throw new UnauthorizedError('session has ended');
  }
  if (rows.length > 1) {
    throw new ValidationError({ 'x-company-id': 'X-Company-Id is required for a user with several memberships' });
  }
  const { userId, role, roleVersion, companyVersion, company } = rows[0];
  if (!role) {
    throw new NotMemberError(userId, companyId);
  }
  return { userId, sessionId, role, roleVersion, companyId: company.id, companyVersion, company };
}

export function assertPermission(role, permission) {
  if (!hasPermission(role, permission)) {
    throw new ForbiddenError(`role ${role} lacks permission ${permission}`);
  }
}
