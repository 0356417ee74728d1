import { verifyPurchaseSchema } from '@hoistbook/domain';

import * as subscriptionController from '../controllers/subscriptionController.js';
import { defineCompanyRoute } from './defineRoute.js';

export const subscriptionRoutes = [
  defineCompanyRoute({
    method: 'post',
    path: '/subscription/verify',
    permission: 'managePlan',
    body: verifyPurchaseSchema,
    controller: subscriptionController.verifyPurchase,
  }),
];
