import { updateSubscriptionSchema, verifyPurchaseSchema } from '@hoistbook/domain';

import * as subscriptionController from '../controllers/subscriptionController.js';
import { defineCompanyRoute } from './defineRoute.js';

// The two writes can change several companies, so they open their own transaction. Repeating one changes nothing.
export const subscriptionRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/subscription',
    permission: 'managePlan',
    controller: subscriptionController.getSubscription,
  }),
  defineCompanyRoute({
    method: 'patch',
    path: '/subscription',
    permission: 'managePlan',
    body: updateSubscriptionSchema,
    controller: subscriptionController.chooseBasicCompany,
  }),
  defineCompanyRoute({
    method: 'post',
    path: '/subscription/verify',
    permission: 'managePlan',
    body: verifyPurchaseSchema,
    controller: subscriptionController.verifyPurchase,
  }),
];
