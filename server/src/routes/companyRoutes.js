import { createCompanySchema } from '@hoistbook/domain';

import * as companyController from '../controllers/companyController.js';
import { defineUserRoute, defineUserWrite } from './defineRoute.js';

export const companyRoutes = [
  defineUserWrite({
    method: 'post',
    path: '/companies',
    body: createCompanySchema,
    controller: companyController.createCompany,
    findRecord: companyController.findVisibleCompany,
    status: 201,
  }),
  defineUserRoute({
    method: 'get',
    path: '/companies/:id',
    controller: companyController.getCompany,
  }),
];
