import { hasPermission } from '@hoistbook/domain';

import * as inviteModel from '../models/inviteModel.js';
import * as membershipModel from '../models/membershipModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ForbiddenError } from '../utils/errors.js';
import { findOwnMembership, listPendingInvites } from './inviteController.js';
import { recordEvent } from './orderChanges.js';

export async function findVisibleMember({ db, companyId, role }, membershipId) {
  return hasPermission(role, 'manageTeam')
    ? membershipModel.findActiveMember(db, { companyId, membershipId })
    : undefined;
}

function assertNotOwner(member) {
  if (member.role === 'owner') {
    throw new ForbiddenError(`membership ${member.id} belongs to the owner`);
  }
}

async function requireEditableMember(context) {
  const { membershipId } = context.params;
  const member = requireRecord(await findVisibleMember(context, membershipId), 'membership', membershipId);
  assertNotOwner(member);
  return member;
}

/** A manager can read every pending code, and could otherwise use one to regain access. */
async function revokeInvitesVisibleTo({ db, companyId }, member) {
  if (hasPermission(member.role, 'manageTeam')) {
    await inviteModel.deleteAllPendingInvites(db, companyId);
  }
}

export async function listTeam(context) {
  return {
    items: await membershipModel.listActiveMembers(context.db, context.companyId),
    nextCursor: null,
    invites: await listPendingInvites(context),
  };
}

export async function changeRole(context) {
  const { db, companyId, body, syncVersion } = context;
  const member = await requireEditableMember(context);
  if (member.role !== body.role) {
    await membershipModel.updateRole(db, { companyId, membershipId: member.id, role: body.role, syncVersion });
    await revokeInvitesVisibleTo(context, member);
  }
  return member.id;
}

async function endMembership(context, member) {
  const { db, companyId, syncVersion } = context;
  await membershipModel.deactivateMembership(db, { companyId, membershipId: member.id, syncVersion });
  await revokeInvitesVisibleTo(context, member);
  for (const order of await membershipModel.unassignOpenOrders(db, { companyId, userId: member.userId, syncVersion })) {
    await recordEvent(context, order.id, 'order_updated', { assignedTo: null });
  }
}

export async function removeMember(context) {
  await endMembership(context, await requireEditableMember(context));
}

export async function leaveTeam(context) {
  const member = await findOwnMembership(context, context.companyId);
  assertNotOwner(member);
  await endMembership(context, member);
}
