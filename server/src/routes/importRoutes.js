import { IMPORT_FIELD_LABELS } from '@hoistbook/domain';
import * as z from 'zod';

import * as importController from '../controllers/importController.js';
import { defineCompanyRoute } from './defineRoute.js';

const MAX_COLUMNS_PER_FIELD = 50;

function parseJson(text, context) {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('mapping is not valid JSON');
    return z.NEVER;
  }
}

const mappingSchema = z.partialRecord(
  z.enum(Object.keys(IMPORT_FIELD_LABELS)),
  z.array(z.int().min(0)).max(MAX_COLUMNS_PER_FIELD),
);

const importQuerySchema = z.object({
  isPreview: z.stringbool().optional(),
  sheetName: z.string().optional(),
  mapping: z.string().transform(parseJson).pipe(mappingSchema).optional(),
});

export const importRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/imports',
    permission: 'manageCustomers',
    controller: importController.listImports,
  }),
  defineCompanyRoute({
    method: 'post',
    path: '/imports/customers',
    permission: 'manageCustomers',
    query: importQuerySchema,
    controller: importController.importCustomers,
  }),
  defineCompanyRoute({
    method: 'delete',
    path: '/imports/:id',
    permission: 'manageCustomers',
    controller: importController.undoImport,
  }),
];
