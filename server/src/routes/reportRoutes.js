import { localDateSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as reportController from '../controllers/reportController.js';
import { defineCompanyRoute } from './defineRoute.js';

const periodSchema = z
  .object({ startDate: localDateSchema, endDate: localDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'endDate is before startDate',
  });

export const reportRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/reports/summary',
    permission: 'viewReports',
    query: periodSchema,
    controller: reportController.getSummary,
  }),
];
