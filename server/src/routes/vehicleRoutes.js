import { createVehicleSchema, queuedDeleteSchema, shortTextSchema, updateVehicleSchema } from '@hoistbook/domain';

import * as searchController from '../controllers/searchController.js';
import * as vehicleController from '../controllers/vehicleController.js';
import { createSearchQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const vehicleRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/vehicles',
    permission: 'viewShop',
    query: createSearchQuerySchema([shortTextSchema]),
    controller: searchController.listVehicles,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/vehicles/:id',
    permission: 'viewShop',
    controller: vehicleController.getVehicle,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/vehicles',
    permission: 'manageCustomers',
    body: createVehicleSchema,
    controller: vehicleController.createVehicle,
    findRecord: vehicleController.findVisibleVehicle,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/vehicles/:id',
    permission: 'manageCustomers',
    body: updateVehicleSchema,
    controller: vehicleController.updateVehicle,
    findRecord: vehicleController.findVisibleVehicle,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/vehicles/:id',
    permission: 'manageCustomers',
    body: queuedDeleteSchema,
    controller: vehicleController.deleteVehicle,
  }),
];
