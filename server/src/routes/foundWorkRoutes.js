import { clearFoundWorkSchema, reportFoundWorkSchema } from '@hoistbook/domain';

import * as foundWorkController from '../controllers/foundWorkController.js';
import { findVisibleOrder } from '../controllers/orderAccess.js';
import { defineCompanyWrite } from './defineRoute.js';

export const foundWorkRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/orders/:id/ready-for-quote',
    permission: 'workOnOrders',
    body: reportFoundWorkSchema,
    controller: foundWorkController.reportFoundWork,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/orders/:id/ready-for-quote',
    permission: 'manageDocuments',
    body: clearFoundWorkSchema,
    controller: foundWorkController.clearFoundWork,
    findRecord: findVisibleOrder,
  }),
];
