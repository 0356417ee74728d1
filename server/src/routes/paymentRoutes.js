import { createPaymentSchema, queuedWriteSchema } from '@hoistbook/domain';

import { findVisibleOrder } from '../controllers/orderAccess.js';
import * as paymentController from '../controllers/paymentController.js';
import { defineCompanyWrite } from './defineRoute.js';

export const paymentRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/payments',
    permission: 'manageDocuments',
    body: createPaymentSchema,
    controller: paymentController.createPayment,
    findRecord: findVisibleOrder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/payments/:id/void',
    permission: 'manageDocuments',
    body: queuedWriteSchema,
    controller: paymentController.voidPayment,
    findRecord: findVisibleOrder,
  }),
];
