// The web page for someone who no longer has the app. Whether an account exists shows only after a correct code.

import { confirmDeletionSchema, requestDeletionSchema } from '@hoistbook/domain';

import * as deletedAccountModel from '../models/deletedAccountModel.js';
import * as userModel from '../models/userModel.js';
import { parseInput } from '../utils/assertions.js';
import { UnauthorizedError } from '../utils/errors.js';
import { renderCodeStep, renderEmailStep, renderResultStep } from '../views/deletionPage.js';
import { deleteAccountRows } from './accountDeletion.js';
import { purgeDeletedCompanyFiles } from './companyFiles.js';
import { enqueueDeletion } from './deletionQueue.js';
import { redeemSignInCode, sendSignInCode, verifySignInCode } from './signInCodes.js';

const CODE_PURPOSE = 'delete_account';
const RESULT_LIFETIME_DAYS = 29;

const ERROR_MESSAGES = {
  unauthorized: 'That code is wrong or has expired. Check it, or get a new one.',
  rate_limited: 'Too many tries. Wait a while and try again.',
  unavailable: 'The server is busy, so we can’t confirm this yet. Try again in a minute.',
  mail_unavailable: 'We can’t send email right now. Nothing was deleted. Try again in a few minutes.',
};
const DEFAULT_ERROR_MESSAGE = 'Something went wrong. Try again in a few minutes.';

/** Shows the form of `renderStep` again, with the message for `error`. */
function sendFormError({ request, response, body }, renderStep, error) {
  const { status = 500, code, details, stack } = error;
  if (status >= 500) {
    request.app.locals.services.logger.error({ route: request.route.path, code, stack }, 'deletion page failed');
  }
  const [fieldError] = Object.values(details?.fieldErrors ?? {});
  const errorMessage = fieldError ?? ERROR_MESSAGES[code] ?? DEFAULT_ERROR_MESSAGE;
  response.status(status).send(renderStep({ ...body, errorMessage }));
}

/** An Express error handler for a form body that cannot be parsed. */
export function handleUnreadableForm(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  sendFormError({ request, response }, renderEmailStep, error);
}

export function showPage({ response }) {
  response.send(renderEmailStep());
}

export async function requestDeletion(context) {
  try {
    const { email } = parseInput(requestDeletionSchema, context.body);
    await sendSignInCode(context, { email, purpose: CODE_PURPOSE });
    context.response.send(renderCodeStep({ email }));
  } catch (error) {
    sendFormError(context, renderEmailStep, error);
  }
}

async function deleteAccountByEmail(db, { email, codeId, formHash }) {
  await redeemSignInCode(db, codeId);
  const user = await userModel.findUserByEmail(db, email);
  const hadAccount = Boolean(user);
  if (hadAccount) {
    await deleteAccountRows(db, { userId: user.id });
  }
  await deletedAccountModel.saveDeletionResult(db, { formHash, hadAccount, lifetimeDays: RESULT_LIFETIME_DAYS });
  return { hadAccount };
}

/** Resolves to `{ hadAccount }`. A double tap or reload gets the first result, unless `email` has signed up since. */
async function deleteAccountOnce(context, { email, code, formHash }) {
  try {
    const codeId = await verifySignInCode(context, { email, purpose: CODE_PURPOSE, code });
    return await context.services.database.runLongTransaction((db) =>
      deleteAccountByEmail(db, { email, codeId, formHash }),
    );
  } catch (error) {
    const firstResult =
      error instanceof UnauthorizedError && (await deletedAccountModel.findDeletionResult(context.db, formHash));
    if (!firstResult || (await userModel.findUserByEmail(context.db, email))) {
      throw error;
    }
    return firstResult;
  }
}

export async function confirmDeletion(context) {
  try {
    const { email, code } = parseInput(confirmDeletionSchema, context.body);
    const formHash = context.services.tokenService.hashSecret(`deletion:${email}:${code}`);
    const { hadAccount } = await enqueueDeletion(formHash, () => deleteAccountOnce(context, { email, code, formHash }));
    await purgeDeletedCompanyFiles(context.services);
    context.response.send(renderResultStep({ email, hadAccount }));
  } catch (error) {
    sendFormError(context, renderCodeStep, error);
  }
}
