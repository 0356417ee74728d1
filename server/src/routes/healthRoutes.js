import * as healthController from '../controllers/healthController.js';
import { definePublicRoute } from './defineRoute.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    controller: healthController.checkHealth,
  }),
];
