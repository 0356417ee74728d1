import {
  createReminderSchema,
  idSchema,
  queuedDeleteSchema,
  timestampSchema,
  updateReminderSchema,
} from '@hoistbook/domain';
import * as z from 'zod';

import * as reminderController from '../controllers/reminderController.js';
import { createListQuerySchema } from '../utils/pagination.js';
import { defineCompanyRoute, defineCompanyWrite, defineUserRoute } from './defineRoute.js';

export const reminderRoutes = [
  defineUserRoute({
    method: 'get',
    path: '/account/reminders',
    controller: reminderController.listOwnReminders,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/reminders',
    permission: 'manageReminders',
    query: createListQuerySchema([z.boolean(), timestampSchema, idSchema]).omit({ search: true }),
    controller: reminderController.listReminders,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/reminders/:id',
    permission: 'manageReminders',
    controller: reminderController.getReminder,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/reminders',
    permission: 'manageReminders',
    body: createReminderSchema,
    controller: reminderController.createReminder,
    findRecord: reminderController.findVisibleReminder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/reminders/:id',
    permission: 'manageReminders',
    body: updateReminderSchema,
    controller: reminderController.updateReminder,
    findRecord: reminderController.findVisibleReminder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/reminders/:id',
    permission: 'manageReminders',
    body: queuedDeleteSchema,
    controller: reminderController.deleteReminder,
  }),
];
