/** Uppercases `plate` and replaces each run of inner spaces and dashes with one dash. */
export function normalizePlate(plate) {
  return plate
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]+/g, '-');
}

/** A mileage below the vehicle's recorded one needs the user's confirmation. */
export function isMileageLower(mileage, vehicle) {
  return Number.isInteger(mileage) && Number.isInteger(vehicle.mileage) && mileage < vehicle.mileage;
}
