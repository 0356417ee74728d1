/** Uppercases `plate` and replaces each run of inner spaces and dashes with one dash. */
export function normalizePlate(plate) {
  return plate
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]+/g, '-');
}
