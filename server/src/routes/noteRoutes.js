import { createNoteSchema, queuedEditSchema, updateNoteSchema } from '@hoistbook/domain';

import * as noteController from '../controllers/noteController.js';
import { findVisibleOrder } from '../controllers/orderAccess.js';
import { defineCompanyRoute, defineCompanyWrite } from './defineRoute.js';

export const noteRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/notes',
    permission: 'viewShop',
    query: createNoteSchema.pick({ orderId: true }),
    controller: noteController.listNotes,
  }),
  defineCompanyWrite({
    method: 'post',
    path: '/notes',
    permission: 'workOnOrders',
    body: createNoteSchema,
    controller: noteController.createNote,
    findRecord: findVisibleOrder,
    status: 201,
  }),
  defineCompanyWrite({
    method: 'patch',
    path: '/notes/:id',
    permission: 'workOnOrders',
    body: updateNoteSchema,
    controller: noteController.updateNote,
    findRecord: findVisibleOrder,
  }),
  defineCompanyWrite({
    method: 'delete',
    path: '/notes/:id',
    permission: 'workOnOrders',
    body: queuedEditSchema,
    controller: noteController.deleteNote,
    findRecord: findVisibleOrder,
  }),
];
