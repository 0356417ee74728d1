import { createQuoteSchema, sendQuoteSchema, updateQuoteSchema } from '@hoistbook/domain';

import { findVisibleOrder } from '../controllers/orderAccess.js';
import * as quoteController from '../controllers/quoteController.js';
import { defineCompanyWrite } from './defineRoute.js';

export const quoteRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/quotes',
    permission: 'manageDocuments',
    body: createQuoteSchema,
    controller: quoteController.createQuote,
    findRecord: findVisibleOrder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/quotes/:id/send',
    permission: 'manageDocuments',
    body: sendQuoteSchema,
    controller: quoteController.sendQuote,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/quotes/:id',
    permission: 'manageDocuments',
    body: updateQuoteSchema,
    controller: quoteController.updateQuote,
    findRecord: findVisibleOrder,
  }),
];
