import { buildPlateKey, normalizeSearchValue } from '@hoistbook/domain';

/** A vehicle must have a make and a model. The defaults read as "Unknown vehicle" or "Honda vehicle". */
export function getVehicleNames({ make = 'Unknown', model = 'vehicle' }) {
  return { make, model };
}

function buildDescriptionKey(vehicle) {
  const { make, model } = getVehicleNames(vehicle);
  return `${vehicle.customerId}\n${vehicle.year ?? ''}\n${normalizeSearchValue(`${make}${model}`)}`;
}

function areCompatible(left, right) {
  return !left || !right || normalizeSearchValue(left) === normalizeSearchValue(right);
}

/** Finds the record that a vehicle of the file is. A vehicle without a plate has no `plate` here. */
export function createVehicleIndex() {
  const recordsByPlate = new Map();
  const recordsByPlateKey = new Map();
  const recordsByVin = new Map();
  const recordsByDescription = new Map();

  /** Makes the plate and VIN of `vehicle` find `record`, unless they already find another. */
  function addMatch(record, { plate, vin }) {
    if (plate && !recordsByPlate.has(plate)) {
      recordsByPlate.set(plate, record);
      recordsByPlateKey.set(buildPlateKey(plate), record);
    }
    if (vin && !recordsByVin.has(vin)) {
      recordsByVin.set(vin, record);
    }
  }

  function addRecord(record) {
    addMatch(record, record);
    const key = buildDescriptionKey(record);
    if (recordsByDescription.has(key)) {
      recordsByDescription.get(key).push(record);
    } else {
      recordsByDescription.set(key, [record]);
    }
  }

  /**
   * Matches by plate, then by VIN, and without a plate by owner and description. `canMatch` can rule out any record
   * but the one with exactly that plate, which is unique in a company.
   */
  function findMatch(vehicle, canMatch = () => true) {
    const { plate, vin, color } = vehicle;
    const similarRecords = [plate && recordsByPlateKey.get(buildPlateKey(plate)), recordsByVin.get(vin)];
    const record = recordsByPlate.get(plate) ?? similarRecords.filter(Boolean).find(canMatch);
    if (record || plate) {
      return record;
    }
    return recordsByDescription
      .get(buildDescriptionKey(vehicle))
      ?.find((other) => !(vin && other.vin) && areCompatible(color, other.color) && canMatch(other));
  }

  return { addRecord, addMatch, findMatch };
}
