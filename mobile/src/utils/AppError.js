import { DEFAULT_ERROR_MESSAGE, ERROR_MESSAGES } from '../constants/errorMessages';

/** `code` selects the user's message. For a server error, `details` has the HTTP `status` and the response's fields. */
export class AppError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Returns the text to show for any thrown value, or for a stored `{ code, details }`. */
export function getErrorMessage(error) {
  const [fieldError] = Object.values(error.details?.fieldErrors ?? {});
  return fieldError ?? ERROR_MESSAGES[error.details?.reason] ?? ERROR_MESSAGES[error.code] ?? DEFAULT_ERROR_MESSAGE;
}

/** Creates an error that `useForm` shows beside the field `fieldName`. */
export function createFieldError(fieldName, userMessage) {
  return new AppError('validation', `invalid field: ${fieldName}`, { fieldErrors: { [fieldName]: userMessage } });
}
