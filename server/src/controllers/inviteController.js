import { randomUUID } from 'node:crypto';

import { getEffectivePlan, hasPermission, PLAN_LIMITS } from '@hoistbook/domain';

import * as companyModel from '../models/companyModel.js';
import * as inviteModel from '../models/inviteModel.js';
import * as membershipModel from '../models/membershipModel.js';
import { requireRecord } from '../utils/assertions.js';
import { ConflictError, PlanLimitError } from '../utils/errors.js';
import { renameUser } from './accountController.js';

const INVITE_LIFETIME_DAYS = 7;
const CODE_LENGTH = 6;
const CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** The code is a keyed hash of the invite's random id, so that it can be shown again without being stored. */
function deriveInviteCode(tokenService, inviteId) {
  const bytes = Buffer.from(tokenService.hashSecret(`invite:${inviteId}`), 'base64url');
  const getCharacter = (_, index) => CODE_ALPHABET[bytes.readUInt32BE(index * 4) % CODE_ALPHABET.length];
  return Array.from({ length: CODE_LENGTH }, getCharacter).join('');
}

function presentInvite({ tokenService }, invite) {
  return { ...invite, code: deriveInviteCode(tokenService, invite.id) };
}

async function assertBelowMemberLimit(db, company) {
  const plan = getEffectivePlan(company, Date.now());
  if (plan === 'none') {
    throw new PlanLimitError('read_only', `company ${company.id} has no active plan`);
  }
  const members = await membershipModel.listActiveMembers(db, company.id);
  if (members.length >= PLAN_LIMITS[plan].members) {
    throw new PlanLimitError('members', `plan ${plan} allows ${PLAN_LIMITS[plan].members} members`);
  }
}

export async function findVisibleInvite({ db, companyId, role, services }, inviteId) {
  const invite = await inviteModel.findInvite(db, { companyId, inviteId });
  return invite && hasPermission(role, 'manageTeam') ? presentInvite(services, invite) : undefined;
}

export async function listPendingInvites({ db, companyId, services }) {
  const invites = await inviteModel.listPendingInvites(db, companyId);
  return invites.map((invite) => presentInvite(services, invite));
}

export async function createInvite({ db, companyId, company, body: { role }, services: { tokenService } }) {
  await assertBelowMemberLimit(db, company);
  let invite;
  // Codes are unique across all companies, so a collision is retried with another id.
  while (!invite) {
    const id = randomUUID();
    const codeHash = tokenService.hashSecret(deriveInviteCode(tokenService, id));
    invite = await inviteModel.insertInvite(db, { id, companyId, codeHash, role, lifetimeDays: INVITE_LIFETIME_DAYS });
  }
  return invite.id;
}

export async function revokeInvite({ db, companyId, params }) {
  requireRecord(await inviteModel.deletePendingInvite(db, { companyId, inviteId: params.id }), 'invite', params.id);
}

export async function findOwnMembership({ db, userId }, companyId) {
  const memberships = await membershipModel.listUserMemberships(db, userId);
  return memberships.find((membership) => membership.companyId === companyId);
}

/** An error rolls the transaction back, so a refused attempt leaves the code valid. */
export async function acceptInvite(context) {
  const { db, userId, body, services } = context;
  const invite = await inviteModel.findPendingInvite(db, services.tokenService.hashSecret(body.code));
  const { id: inviteId, companyId, role } = requireRecord(invite, 'invite', 'code');

  await membershipModel.lockCompaniesForJoin(db, { userId, companyId });
  requireRecord(await inviteModel.markInviteUsed(db, { inviteId, userId }), 'invite', 'code');
  if (await membershipModel.isActiveMember(db, { companyId, userId })) {
    throw new ConflictError('already_member', `user ${userId} is already a member of ${companyId}`, { companyId });
  }
  const { company, syncVersion } = await companyModel.lockCompany(db, companyId);
  await assertBelowMemberLimit(db, company);

  if (body.displayName) {
    await renameUser(context, body.displayName);
  }
  await membershipModel.insertMembership(db, { companyId, userId, role, syncVersion });
  return companyId;
}
