import { acceptInviteSchema, memberRoleSchema } from '@hoistbook/domain';

import * as inviteController from '../controllers/inviteController.js';
import { defineCompanyWrite, defineUserWrite } from './defineRoute.js';

export const teamRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/team',
    permission: 'manageTeam',
    body: memberRoleSchema,
    controller: inviteController.createInvite,
    findRecord: inviteController.findVisibleInvite,
    status: 201,
  }),
  defineUserWrite({
    method: 'post',
    path: '/invites/accept',
    body: acceptInviteSchema,
    controller: inviteController.acceptInvite,
    findRecord: inviteController.findOwnMembership,
  }),
];
