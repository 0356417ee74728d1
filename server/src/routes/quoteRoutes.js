import {
  createQuoteSchema,
  dismissDeclinedLinesSchema,
  queuedWriteSchema,
  sendQuoteSchema,
  updateQuoteSchema,
} from '@hoistbook/domain';

import * as quoteAnswerController from '../controllers/quoteAnswerController.js';
import * as quoteController from '../controllers/quoteController.js';
import { findVisibleVehicle } from '../controllers/vehicleController.js';
import { parseLargeJsonBody } from '../middleware/jsonBody.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyWrite } from './defineRoute.js';

export const quoteRoutes = [
  defineOrderWrite({
    method: 'post',
    path: '/quotes',
    permission: 'manageDocuments',
    body: createQuoteSchema,
    controller: quoteController.createQuote,
    status: 201,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/quotes/:id/send',
    permission: 'manageDocuments',
    body: sendQuoteSchema,
    controller: quoteController.sendQuote,
  }),
  defineOrderWrite({
    method: 'patch',
    path: '/quotes/:id',
    permission: 'manageDocuments',
    bodyParser: parseLargeJsonBody,
    body: updateQuoteSchema,
    controller: quoteAnswerController.updateQuote,
  }),
  defineOrderWrite({
    method: 'delete',
    path: '/quotes/:id',
    permission: 'manageDocuments',
    body: queuedWriteSchema,
    controller: quoteController.deleteDraft,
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
