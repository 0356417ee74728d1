import { deleteAccountSchema, updateAccountSchema } from '@hoistbook/domain';

import * as accountController from '../controllers/accountController.js';
import { deleteAccount } from '../controllers/accountDeletion.js';
import { defineUserRoute, defineUserWrite } from './defineRoute.js';

export const accountRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/account',
    controller: accountController.getAccount,
  }),
  defineUserWrite({
    method: 'patch',
    path: '/account',
    body: updateAccountSchema,
    controller: accountController.updateAccount,
    findRecord: accountController.getAccount,
  }),
  defineUserRoute({
    method: 'delete',
    path: '/account',
    body: deleteAccountSchema,
    controller: deleteAccount,
  }),
];
