import {
  createQuoteSchema,
  dismissDeclinedLinesSchema,
  queuedWriteSchema,
  sendQuoteSchema,
  updateQuoteSchema,
} from '@hoistbook/domain';

import { findVisibleOrder } from '../controllers/orderAccess.js';
import * as quoteAnswerController from '../controllers/quoteAnswerController.js';
import * as quoteController from '../controllers/quoteController.js';
import { findVisibleVehicle } from '../controllers/vehicleController.js';
import { parseLargeJsonBody } from '../middleware/jsonBody.js';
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
    bodyParser: parseLargeJsonBody,
    body: updateQuoteSchema,
    controller: quoteAnswerController.updateQuote,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/quotes/:id',
    permission: 'manageDocuments',
    body: queuedWriteSchema,
    controller: quoteController.deleteDraft,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/vehicles/:id/declined-lines',
    permission: 'manageDocuments',
    body: dismissDeclinedLinesSchema,
    controller: quoteAnswerController.dismissDeclinedLines,
    findRecord: findVisibleVehicle,
  }),
];
