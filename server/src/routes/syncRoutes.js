import * as syncController from '../controllers/syncController.js';
import { syncQuerySchema } from '../utils/syncCursor.js';
import { defineCompanyRoute } from './defineRoute.js';

export const syncRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/sync',
    permission: 'viewShop',
    query: syncQuerySchema,
    controller: syncController.getChanges,
  }),
];
