import { issueReceiptSchema, voidReceiptSchema } from '@hoistbook/domain';

import { findVisibleOrder } from '../controllers/orderAccess.js';
import * as receiptController from '../controllers/receiptController.js';
import { defineCompanyWrite } from './defineRoute.js';

export const receiptRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/receipts',
    permission: 'manageDocuments',
    body: issueReceiptSchema,
    controller: receiptController.issueReceipt,
    findRecord: findVisibleOrder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/receipts/:id/void',
    permission: 'manageDocuments',
    body: voidReceiptSchema,
    controller: receiptController.voidReceipt,
    findRecord: findVisibleOrder,
  }),
];
