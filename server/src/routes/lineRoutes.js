import { createLineSchema, queuedEditSchema, updateLineSchema } from '@hoistbook/domain';

import * as lineController from '../controllers/lineController.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyRoute } from './defineRoute.js';

export const lineRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/orders/:id/lines',
    permission: 'viewShop',
    controller: lineController.listLines,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/orders/:id/lines',
    permission: 'manageOrders',
    body: createLineSchema,
    controller: lineController.createLine,
    status: 201,
  }),
  defineOrderWrite({
    method: 'patch',
    path: '/orders/:id/lines/:lineId',
    permission: 'manageOrders',
    body: updateLineSchema,
    controller: lineController.updateLine,
  }),
  defineOrderWrite({
    method: 'delete',
    path: '/orders/:id/lines/:lineId',
    permission: 'manageOrders',
    body: queuedEditSchema,
    controller: lineController.deleteLine,
  }),
];
