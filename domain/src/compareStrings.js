/**
 * Compares by code unit, which puts ISO 8601 times in order and is far cheaper than `localeCompare`. Returns 0 for equal
 * strings: without that, Hermes and V8 sort ties differently.
 */
export function compareStrings(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}
