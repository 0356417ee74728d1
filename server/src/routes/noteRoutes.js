import { createNoteSchema, queuedEditSchema, updateNoteSchema } from '@hoistbook/domain';

import * as noteController from '../controllers/noteController.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyRoute } from './defineRoute.js';

export const noteRoutes = [
  defineCompanyRoute({
    method: 'get',
    path: '/notes',
    permission: 'viewShop',
    query: createNoteSchema.pick({ orderId: true }),
    controller: noteController.listNotes,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/notes',
    permission: 'workOnOrders',
    body: createNoteSchema,
    controller: noteController.createNote,
    status: 201,
  }),
  defineOrderWrite({
    method: 'patch',
    path: '/notes/:id',
    permission: 'workOnOrders',
    body: updateNoteSchema,
    controller: noteController.updateNote,
  }),
  defineOrderWrite({
    method: 'delete',
    path: '/notes/:id',
    permission: 'workOnOrders',
    body: queuedEditSchema,
    controller: noteController.deleteNote,
  }),
];
