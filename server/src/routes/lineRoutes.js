import { createLineSchema, queuedEditSchema, updateLineSchema } from '@hoistbook/domain';

import * as lineController from '../controllers/lineController.js';
import { findVisibleOrder } from '../controllers/orderAccess.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const lineRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/orders/:id/lines',
    permission: 'viewShop',
    controller: lineController.listLines,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/orders/:id/lines',
    permission: 'manageOrders',
    body: createLineSchema,
    controller: lineController.createLine,
    findRecord: findVisibleOrder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/orders/:id/lines/:lineId',
    permission: 'manageOrders',
    body: updateLineSchema,
    controller: lineController.updateLine,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/orders/:id/lines/:lineId',
    permission: 'manageOrders',
    body: queuedEditSchema,
    controller: lineController.deleteLine,
    findRecord: findVisibleOrder,
  }),
];
