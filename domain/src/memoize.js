/** Caches the result of `createValue` for each key. */
export function memoizeByKey(createValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, createValue(key));
    }
    return valuesByKey.get(key);
  };
}
