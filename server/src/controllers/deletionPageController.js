// The web page for someone who no longer has the app. Whether an account exists shows only after a correct code.

import { confirmDeletionSchema, requestDeletionSchema } from '@hoistbook/domain';

import * as userModel from '../models/userModel.js';
import { parseInput } from '../utils/assertions.js';
import { renderCodeStep, renderEmailStep, renderResultStep } from '../views/deletionPage.js';
import { deleteAccount } from './accountDeletion.js';
import { redeemSignInCode, sendSignInCode } from './signInCodes.js';

const ERROR_MESSAGES = {
  unauthorized: 'That code is wrong or has expired. Check it, or get a new one.',
  rate_limited: 'Too many tries. Wait a while and try again.',
};

/** Shows the form of `renderStep` again with the message for `error`. Rethrows an error that the user cannot fix. */
function sendFormError({ response, body }, renderStep, error) {
  const [errorMessage = ERROR_MESSAGES[error.code]] = Object.values(error.details?.fieldErrors ?? {});
  if (!errorMessage) {
    throw error;
  }
  response.status(error.status).send(renderStep({ ...body, errorMessage }));
}

export function showPage({ response }) {
  response.send(renderEmailStep());
}

export async function requestDeletion(context) {
  try {
    const { email } = parseInput(requestDeletionSchema, context.body);
    await sendSignInCode(context, email);
    context.response.send(renderCodeStep({ email }));
  } catch (error) {
    sendFormError(context, renderEmailStep, error);
  }
}

export async function confirmDeletion(context) {
  try {
    const { email, code } = parseInput(confirmDeletionSchema, context.body);
    await redeemSignInCode(context, { email, code });
    const user = await userModel.findUserByEmail(context.db, email);
    if (user) {
      await deleteAccount({ ...context, userId: user.id });
    }
    context.response.send(renderResultStep({ email, hadAccount: Boolean(user) }));
  } catch (error) {
    sendFormError(context, renderCodeStep, error);
  }
}
