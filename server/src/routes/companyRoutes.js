import {
  createCompanySchema,
  idSchema,
  MAX_LOGO_BYTES,
  typedConfirmationSchema,
  updateCompanySchema,
} from '@hoistbook/domain';
import express from 'express';
import * as z from 'zod';

import * as companyController from '../controllers/companyController.js';
import { deleteCompany } from '../controllers/companyDeletion.js';
import * as logoController from '../controllers/logoController.js';
import { requireRecord } from '../utils/assertions.js';
import { defineCompanyRoute, defineCompanyWrite, defineUserWrite } from './defineRoute.js';

/** Makes authentication use the path's `id` as the request's company, whatever X-Company-Id names. */
function selectCompanyFromPath(request, response, next) {
  const { id } = request.params;
  request.headers['x-company-id'] = requireRecord(idSchema.safeParse(id).data, 'company', id);
  next();
}

const parseLogoBody = express.raw({ type: () => true, limit: MAX_LOGO_BYTES });

const businessDetailsWrite = {
  middleware: [selectCompanyFromPath],
  permission: 'manageCompany',
  allowsReadOnly: true,
  findRecord: companyController.findVisibleCompany,
};

export const companyRoutes = [
  defineUserWrite({
    method: 'post',
    path: '/companies',
    body: createCompanySchema,
    controller: companyController.createCompany,
    findRecord: companyController.findVisibleCompany,
    status: 201,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/companies/:id',
    middleware: [selectCompanyFromPath],
    permission: 'viewShop',
    controller: companyController.getCompany,
  }),
  defineCompanyWrite({
    ...businessDetailsWrite,
    method: 'patch',
    path: '/companies/:id',
    body: updateCompanySchema,
    controller: companyController.updateCompany,
  }),
  // Not a company write, because the owner's row must be locked before the company's.
  defineCompanyRoute({
    method: 'delete',
    path: '/companies/:id',
    middleware: [selectCompanyFromPath],
    permission: 'manageCompany',
    body: typedConfirmationSchema,
    controller: deleteCompany,
  }),
  defineCompanyWrite({
    ...businessDetailsWrite,
    method: 'put',
    path: '/companies/:id/logo',
    middleware: [selectCompanyFromPath, parseLogoBody],
    query: z.object({ logoId: idSchema.optional() }),
    controller: logoController.uploadLogo,
  }),
  defineCompanyWrite({
    ...businessDetailsWrite,
    method: 'delete',
    path: '/companies/:id/logo',
    controller: logoController.removeLogo,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/companies/:id/logos/:logoId',
    middleware: [selectCompanyFromPath],
    permission: 'viewShop',
    controller: logoController.sendLogo,
  }),
];
