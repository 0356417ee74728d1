import { idSchema, ORDER_STATUSES, timestampSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as orderListController from '../controllers/orderListController.js';
import { createListQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute } from './defineRoute.js';

const orderListQuerySchema = createListQuerySchema([z.int32(), timestampSchema.nullable()]).extend({
  state: z.enum(['open', 'closed']).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  closedBefore: timestampSchema.optional(),
  vehicleId: idSchema.optional(),
  customerId: idSchema.optional(),
});

export const orderListRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/orders',
    permission: 'viewShop',
    query: orderListQuerySchema,
    controller: orderListController.listOrders,
  }),
];
