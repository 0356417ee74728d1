const METHOD_NAMES = ['getAllKeys', 'getItem', 'multiGet', 'multiRemove', 'multiSet', 'removeItem', 'setItem'];

/** Returns `storage` with methods that log an error before they reject with it. */
export function logStorageErrors({ storage, logger }) {
  const wrapMethod =
    (methodName) =>
    (...methodArguments) =>
      storage[methodName](...methodArguments).catch((error) => {
        logger.logError(`storage.${methodName} failed`, error);
        throw error;
      });
  return Object.fromEntries(METHOD_NAMES.map((methodName) => [methodName, wrapMethod(methodName)]));
}
