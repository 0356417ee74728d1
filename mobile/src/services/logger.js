/** Writes to the device log. `message` names what failed, and must not contain a user's data. */
export const logger = {
  logError: (message, error) => console.error(message, error),
};
