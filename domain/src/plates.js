const PLATE_PLACEHOLDERS = [
  'NONE',
  'NOPLATE',
  'NOPLATES',
  'NOTAG',
  'NOTAGS',
  'TEMP',
  'TEMPTAG',
  'N/A',
  'TBD',
  'UNKNOWN',
];

/** Uppercases `plate` and replaces each run of inner spaces and dashes with one dash. */
export function normalizePlate(plate) {
  return plate
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]+/g, '-');
}

/** Returns the text that is equal for two normalized plates that differ only in their dashes. */
export function buildPlateKey(plate) {
  return plate.replaceAll('-', '');
}

/** True for a word that users type in place of a missing plate. */
export function isPlatePlaceholder(text) {
  return PLATE_PLACEHOLDERS.includes(buildPlateKey(normalizePlate(text)));
}

/** Encodes the last 48 bits of `vehicleId` in 10 characters, so that the phone and the server generate the same plate. */
function generatePlate(vehicleId) {
  return parseInt(vehicleId.slice(-12), 16).toString(36).toUpperCase().padStart(10, '0');
}

/** Returns the `plate` and `hasPlate` of `vehicle` after a create or edit with `values`. */
export function resolvePlate(vehicle, values) {
  const generatedPlate = generatePlate(vehicle.id);
  const plate = values.hasPlate === false ? generatedPlate : (values.plate ?? vehicle.plate);
  return { plate, hasPlate: plate !== generatedPlate };
}
