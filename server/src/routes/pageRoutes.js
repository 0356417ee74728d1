// Routes that a browser opens.

import express from 'express';
import * as z from 'zod';

import * as deletionPageController from '../controllers/deletionPageController.js';
import { definePublicRoute } from './defineRoute.js';

const formFieldSchema = z.string().catch('');

// The controllers validate the fields, because they return the form with each error.
const formSubmission = {
  method: 'post',
  middleware: [express.urlencoded(), deletionPageController.handleUnreadableForm],
  body: z.object({ email: formFieldSchema, code: formFieldSchema, confirmation: formFieldSchema }),
};

export const pageRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/terms',
    controller: ({ response, services }) => response.redirect(services.legalUrls.terms),
  }),
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    controller: ({ response, services }) => response.redirect(services.legalUrls.privacy),
  }),
  definePublicRoute({
    method: 'get',
    path: '/delete-account',
    controller: deletionPageController.showPage,
  }),
  definePublicRoute({
    ...formSubmission,
    path: '/delete-account',
    controller: deletionPageController.requestDeletion,
  }),
  // A browser that restores the tab of the last step requests its URL with GET.
  definePublicRoute({
    method: 'get',
    path: '/delete-account/confirm',
    controller: ({ response }) => response.redirect('/delete-account'),
  }),
  definePublicRoute({
    ...formSubmission,
    path: '/delete-account/confirm',
    controller: deletionPageController.confirmDeletion,
  }),
];
