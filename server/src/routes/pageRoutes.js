// Routes that a browser opens.

import express from 'express';
import * as z from 'zod';

import * as deletionPageController from '../controllers/deletionPageController.js';
import { definePublicRoute } from './defineRoute.js';

// The controllers validate the fields, because they answer an error with the form.
const formSubmission = {
  method: 'post',
  middleware: [express.urlencoded()],
  body: z.record(z.string(), z.string()),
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
  definePublicRoute({
    ...formSubmission,
    path: '/delete-account/confirm',
    controller: deletionPageController.confirmDeletion,
  }),
];
