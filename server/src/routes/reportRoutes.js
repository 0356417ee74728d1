import { idSchema, PAYMENT_METHODS, timestampSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as reportController from '../controllers/reportController.js';
import { createListQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute } from './defineRoute.js';
import { createPeriodSchema } from './periodSchema.js';

const { pageSize, cursor } = createListQuerySchema([timestampSchema, idSchema]).shape;

export const reportRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/reports/summary',
    permission: 'viewReports',
    query: createPeriodSchema(),
    controller: reportController.getSummary,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/reports/payments',
    permission: 'viewReports',
    query: createPeriodSchema({
      pageSize,
      cursor,
      paymentMethod: z.enum(PAYMENT_METHODS).optional(),
      isRefund: z.stringbool().optional(),
    }),
    controller: reportController.listPayments,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/reports/missing-receipts',
    permission: 'viewReports',
    query: createPeriodSchema({ pageSize, cursor }),
    controller: reportController.listMissingReceipts,
  }),
];
