import * as exportController from '../controllers/exportController.js';
import { EXPORT_FILES } from '../controllers/exportFiles.js';
import { defineCompanyRoute } from './defineRoute.js';

export const exportRoutes = EXPORT_FILES.map((exportFile) =>
  defineCompanyRoute({
    method: 'get',
    path: `/exports/${exportFile.fileName}`,
    permission: 'viewReports',
    controller: (context) => exportController.sendExportFile(context, exportFile),
  }),
);
