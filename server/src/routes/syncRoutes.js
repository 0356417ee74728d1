import * as syncController from '../controllers/syncController.js';
import { syncQuerySchema } from '../utils/syncCursor.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const syncRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/sync',
    permission: 'viewShop',
    query: syncQuerySchema,
    controller: syncController.getChanges,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/lost-edits/:id',
    permission: 'viewShop',
    allowsReadOnly: true,
    controller: syncController.dismissLostEdit,
  }),
];
