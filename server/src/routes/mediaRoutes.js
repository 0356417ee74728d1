import { createMediaSchema, deleteMediaSchema, MEDIA_TYPES, updateMediaSchema } from '@hoistbook/domain';
import * as z from 'zod';

import * as mediaController from '../controllers/mediaController.js';
import * as mediaFileController from '../controllers/mediaFileController.js';
import { defineOrderWrite } from './defineOrderWrite.js';
import { defineCompanyRoute, defineCompanyWrite, definePublicRoute } from './defineRoute.js';

// A missing token fails verification, and so returns 401 like a wrong one.
const signedQuerySchema = z.object({ token: z.string().catch('') });

export const mediaRoutes = [
  defineCompanyWrite({
    method: 'post',
    path: '/orders/:id/media',
    permission: 'workOnOrders',
    body: createMediaSchema,
    controller: mediaController.reserveUpload,
    findRecord: mediaController.findUploadTarget,
    status: 201,
  }),
  defineOrderWrite({
    method: 'post',
    path: '/media/:id/done',
    permission: 'workOnOrders',
    controller: mediaController.confirmUpload,
  }),
  defineCompanyRoute({
    method: 'get',
    path: '/media/:id',
    permission: 'viewShop',
    controller: mediaController.getDownloadUrls,
  }),
  defineOrderWrite({
    method: 'patch',
    path: '/media/:id',
    permission: 'workOnOrders',
    body: updateMediaSchema,
    controller: mediaController.updateMedia,
  }),
  defineOrderWrite({
    method: 'delete',
    path: '/media/:id',
    permission: 'workOnOrders',
    body: deleteMediaSchema,
    controller: mediaController.deleteMedia,
  }),
  definePublicRoute({
    method: 'put',
    path: '/media/:id/file',
    query: signedQuerySchema,
    controller: mediaFileController.receiveFile,
  }),
  definePublicRoute({
    method: 'put',
    path: '/media/:id/thumbnail',
    query: signedQuerySchema,
    controller: mediaFileController.receiveThumbnail,
  }),
  ...Object.values(MEDIA_TYPES).map(({ extension }) =>
    definePublicRoute({
      method: 'get',
      path: `/media/:id/file.${extension}`,
      query: signedQuerySchema,
      controller: mediaFileController.sendFile,
    }),
  ),
  definePublicRoute({
    method: 'get',
    path: '/media/:id/thumbnail.jpg',
    query: signedQuerySchema,
    controller: mediaFileController.sendThumbnail,
  }),
];
