import {
  createCustomerSchema,
  idSchema,
  queuedDeleteSchema,
  shortTextSchema,
  updateCustomerSchema,
} from '@hoistbook/domain';

import * as customerController from '../controllers/customerController.js';
import * as searchController from '../controllers/searchController.js';
import { parseLargeJsonBody } from '../middleware/jsonBody.js';
import { createSearchQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const customerRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/customers',
    permission: 'viewShop',
    query: createSearchQuerySchema([shortTextSchema, idSchema]),
    controller: searchController.listCustomers,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/customers/:id',
    permission: 'viewShop',
    controller: customerController.getCustomer,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/customers',
    permission: 'manageCustomers',
    body: createCustomerSchema,
    controller: customerController.createCustomer,
    findRecord: customerController.findVisibleCustomer,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/customers/:id',
    permission: 'manageCustomers',
    body: updateCustomerSchema,
    controller: customerController.updateCustomer,
    findRecord: customerController.findVisibleCustomer,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/customers/:id',
    permission: 'manageCustomers',
    bodyParser: parseLargeJsonBody,
    body: queuedDeleteSchema,
    controller: customerController.deleteCustomer,
  }),
];
