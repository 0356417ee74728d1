import { companyFields, localDateSchema } from '@hoistbook/domain';

import * as exportController from '../controllers/exportController.js';
import { EXPORT_FILES } from '../controllers/exportFiles.js';
import { defineCompanyRoute } from './defineRoute.js';
import { createPeriodSchema } from './periodSchema.js';

const exportQuerySchema = createPeriodSchema({ locale: companyFields.locale }, localDateSchema.optional());

export const exportRoutes = EXPORT_FILES.map((exportFile) =>
  defineCompanyRoute({
    method: 'get',
    path: `/exports/${exportFile.fileName}`,
    permission: 'viewReports',
    query: exportQuerySchema,
    controller: (context) => exportController.sendExportFile(context, exportFile),
  }),
);
