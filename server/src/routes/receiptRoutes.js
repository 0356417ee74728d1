import { issueReceiptSchema, voidReceiptSchema } from '@hoistbook/domain';

import * as receiptController from '../controllers/receiptController.js';
import { defineOrderWrite } from './defineOrderWrite.js';

export const receiptRoutes = [
  defineOrderWrite({
    method: 'post',
    path: '/receipts',
    permission: 'manageDocuments',
    body: issueReceiptSchema,
    controller: receiptController.issueReceipt,
    status: 201,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/receipts/:id/void',
    permission: 'manageDocuments',
    body: voidReceiptSchema,
    controller: receiptController.voidReceipt,
  }),
];
