import { changeStatusSchema, createOrderSchema, queuedDeleteSchema, updateOrderSchema } from '@hoistbook/domain';

import * as orderController from '../controllers/orderController.js';
import * as statusController from '../controllers/statusController.js';
import { parseLargeJsonBody } from '../middleware/jsonBody.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const orderRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/orders/:id',
    permission: 'viewShop',
    controller: orderController.getOrder,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/orders',
    permission: 'manageOrders',
    body: createOrderSchema,
    controller: orderController.createOrder,
    status: 201,
  }),
  defineOrderWrite({
    method: 'patch',
    path: '/orders/:id',
    permission: 'workOnOrders',
    body: updateOrderSchema,
    controller: orderController.updateOrder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/orders/:id',
    permission: 'manageOrders',
    bodyParser: parseLargeJsonBody,
    body: queuedDeleteSchema,
    controller: orderController.deleteOrder,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/orders/:id/status',
    permission: 'workOnOrders',
    body: changeStatusSchema,
    controller: statusController.changeStatus,
  }),
];
