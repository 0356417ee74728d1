import { idSchema, ORDER_STATUSES, timestampSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as searchController from '../controllers/searchController.js';
import { createSearchQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute } from './defineRoute.js';

const orderListQuerySchema = createSearchQuerySchema([z.int32(), timestampSchema.nullable()]).extend({
  state: z.enum(['open', 'closed']).optional(),
  status: z.enum(ORDER_STATUSES).optional(),
  closedBefore: timestampSchema.optional(),
  vehicleId: idSchema.optional(),
  customerId: idSchema.optional(),
  view: z.enum(['full', 'summary']).default('full'),
});

export const orderListRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/orders',
    permission: 'viewShop',
    query: orderListQuerySchema,
    controller: searchController.listOrders,
  }),
];
