import { randomUUID } from 'node:crypto';

import * as companyModel from '../models/companyModel.js';
import * as inviteModel from '../models/inviteModel.js';
import * as membershipModel from '../models/membershipModel.js';
import { requireRecord } from '../utils/assertions.js';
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

export async function findVisibleInvite({ db, companyId, services }, inviteId) {
  const invite = await inviteModel.findInvite(db, { companyId, inviteId });
  return invite && { ...invite, code: deriveInviteCode(services.tokenService, inviteId) };
}

export async function createInvite({ db, companyId, body, services: { tokenService } }) {
  const id = randomUUID();
  const codeHash = tokenService.hashSecret(deriveInviteCode(tokenService, id));
  await inviteModel.insertInvite(db, { id, companyId, codeHash, role: body.role, lifetimeDays: INVITE_LIFETIME_DAYS });
  return id;
}

export async function findOwnMembership({ db, userId }, companyId) {
  const memberships = await membershipModel.listUserMemberships(db, userId);
  return memberships.find((membership) => membership.companyId === companyId);
}

export async function acceptInvite(context) {
  const { db, userId, body, services } = context;
  const invite = await inviteModel.markInviteUsed(db, {
    codeHash: services.tokenService.hashSecret(body.code),
    userId,
  });
  const { companyId, role } = requireRecord(invite, 'invite', 'code');
  if (body.displayName) {
    await renameUser(context, body.displayName);
  }
  const { syncVersion } = await companyModel.lockCompany(db, companyId);
  await membershipModel.insertMembership(db, { companyId, userId, role, syncVersion });
  return companyId;
}
