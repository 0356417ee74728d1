import {
  createJobTemplateSchema,
  idSchema,
  queuedEditSchema,
  queuedWriteSchema,
  shortTextSchema,
  updateJobTemplateSchema,
} from '@hoistbook/domain';

import * as jobTemplateController from '../controllers/jobTemplateController.js';
import { parseLargeJsonBody } from '../middleware/jsonBody.js';
import { createListQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const jobTemplateRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/job-templates',
    permission: 'manageOrders',
    query: createListQuerySchema([shortTextSchema, idSchema]).omit({ search: true }),
    controller: jobTemplateController.listJobTemplates,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/job-templates/:id',
    permission: 'manageOrders',
    controller: jobTemplateController.getJobTemplate,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/job-templates',
    permission: 'manageOrders',
    bodyParser: parseLargeJsonBody,
    body: createJobTemplateSchema,
    controller: jobTemplateController.createJobTemplate,
    findRecord: jobTemplateController.findVisibleJobTemplate,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/job-templates/:id',
    permission: 'manageOrders',
    bodyParser: parseLargeJsonBody,
    body: updateJobTemplateSchema,
    controller: jobTemplateController.updateJobTemplate,
    findRecord: jobTemplateController.findVisibleJobTemplate,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/job-templates/:id',
    permission: 'manageOrders',
    bodyParser: parseLargeJsonBody,
    body: queuedEditSchema,
    controller: jobTemplateController.deleteJobTemplate,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/job-templates/:id/uses',
    permission: 'manageOrders',
    body: queuedWriteSchema,
    controller: jobTemplateController.countJobTemplateUse,
    findRecord: jobTemplateController.findVisibleJobTemplate,
  }),
];
