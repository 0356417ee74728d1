import {
  cancellationFeeSchema,
  createCreditSchema,
  createPaymentSchema,
  moveOverpaymentSchema,
  queuedWriteSchema,
} from '@hoistbook/domain';

import * as creditController from '../controllers/creditController.js';
import * as paymentController from '../controllers/paymentController.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyWrite } from './defineRoute.js';

export const paymentRoutes = [
  defineOrderWrite({
    method: 'post',
    path: '/payments',
    permission: 'manageDocuments',
    body: createPaymentSchema,
    controller: paymentController.createPayment,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/payments/:id/void',
    permission: 'manageDocuments',
    body: queuedWriteSchema,
    controller: paymentController.voidPayment,
    findRecord: paymentController.findVoidedPaymentOrders,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/overpayment-moves',
    permission: 'manageDocuments',
    body: moveOverpaymentSchema,
    controller: paymentController.moveOverpayment,
    findRecord: paymentController.findPaymentOrders,
    status: 201,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/credits',
    permission: 'manageDocuments',
    body: createCreditSchema,
    controller: creditController.createCredit,
    status: 201,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/credits/:id/void',
    permission: 'manageDocuments',
    body: queuedWriteSchema,
    controller: creditController.voidCredit,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/orders/:id/cancellation-fee',
    permission: 'manageDocuments',
    body: cancellationFeeSchema,
    controller: paymentController.setCancellationFee,
  }),
];
