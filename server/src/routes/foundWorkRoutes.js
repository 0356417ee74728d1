import { clearFoundWorkSchema, reportFoundWorkSchema } from '@hoistbook/domain';

import * as foundWorkController from '../controllers/foundWorkController.js';
import { defineOrderWrite } from './defineOrderWrite.js';

export const foundWorkRoutes = [
  defineOrderWrite({
    method: 'post',
    path: '/orders/:id/ready-for-quote',
    permission: 'workOnOrders',
    body: reportFoundWorkSchema,
    controller: foundWorkController.reportFoundWork,
  }),
  defineOrderWrite({
    method: 'delete',
    path: '/orders/:id/ready-for-quote',
    permission: 'manageDocuments',
    body: clearFoundWorkSchema,
    controller: foundWorkController.clearFoundWork,
  }),
];
