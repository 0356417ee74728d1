import { acceptInviteSchema, memberRoleSchema } from '@hoistbook/domain';

import * as inviteController from '../controllers/inviteController.js';
import * as teamController from '../controllers/teamController.js';
import { limitWrongInviteCodes } from '../middleware/inviteRateLimit.js';
import { defineCompanyRoute, defineCompanyWrite, defineUserWrite } from './defineRoute.js';

export const teamRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/team',
    permission: 'manageTeam',
    controller: teamController.listTeam,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/team',
    permission: 'manageTeam',
    body: memberRoleSchema,
    controller: inviteController.createInvite,
    findRecord: inviteController.findVisibleInvite,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/team/:membershipId',
    permission: 'manageTeam',
    body: memberRoleSchema,
    controller: teamController.changeRole,
    findRecord: teamController.findVisibleMember,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/team/me',
    permission: 'viewShop',
    allowsReadOnly: true,
    controller: teamController.leaveTeam,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/team/:membershipId',
    permission: 'manageTeam',
    allowsReadOnly: true,
    controller: teamController.removeMember,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/invites/:id',
    permission: 'manageTeam',
    allowsReadOnly: true,
    controller: inviteController.revokeInvite,
  }),
  defineUserWrite({
    method: 'post',
    path: '/invites/accept',
    middleware: [limitWrongInviteCodes],
    body: acceptInviteSchema,
    controller: inviteController.acceptInvite,
    findRecord: inviteController.findOwnMembership,
  }),
];
