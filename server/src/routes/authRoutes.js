import { createSessionSchema, refreshTokenSchema } from '@hoistbook/domain';

import * as authController from '../controllers/authController.js';
import { definePublicRoute, defineUserRoute } from './defineRoute.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/session',
    body: createSessionSchema,
    controller: authController.signIn,
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    body: refreshTokenSchema,
    controller: authController.refreshSession,
  }),
  definePublicRoute({
    method: 'delete',
    path: '/auth/session',
    body: refreshTokenSchema.partial(),
    controller: authController.signOut,
  }),
  defineUserRoute({
    method: 'delete',
    path: '/auth/sessions',
    controller: authController.signOutOtherSessions,
  }),
];
