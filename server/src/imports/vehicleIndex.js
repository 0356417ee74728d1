import { buildPlateKey, normalizeSearchValue } from '@hoistbook/domain';

/** A vehicle must have a make and a model. The defaults read as "Unknown vehicle" or "Honda vehicle". */
export const DEFAULT_VEHICLE_NAMES = { make: 'Unknown', model: 'vehicle' };

const DESCRIPTION_FIELD_NAMES = ['year', 'make', 'model', 'color'];

/** True when the vehicles agree in each part of the description that both have. */
function haveCompatibleDescriptions(left, right) {
  return DESCRIPTION_FIELD_NAMES.every((name) => {
    const values = [left[name], right[name]].filter((value) => value && value !== DEFAULT_VEHICLE_NAMES[name]);
    return values.length < 2 || normalizeSearchValue(String(values[0])) === normalizeSearchValue(String(values[1]));
  });
}

/** Finds the record that a vehicle of the file is. A vehicle without a plate has no `plate` here. */
export function createVehicleIndex() {
  const recordsByPlate = new Map();
  const recordsByPlateKey = new Map();
  const recordsByVin = new Map();
  const recordsByOwnerId = new Map();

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
    const ownerRecords = recordsByOwnerId.get(record.customerId) ?? [];
    ownerRecords.push(record);
    recordsByOwnerId.set(record.customerId, ownerRecords);
  }

  /**
   * Matches by plate, then by VIN, and without a plate by owner and description. `canMatch` can rule out any record
   * but the one with exactly that plate, which is unique in a company.
   */
  function findMatch(vehicle, canMatch = () => true) {
    const { plate, vin } = vehicle;
    const similarRecords = [plate && recordsByPlateKey.get(buildPlateKey(plate)), recordsByVin.get(vin)];
    const record = recordsByPlate.get(plate) ?? similarRecords.filter(Boolean).find(canMatch);
    if (record || plate) {
      return record;
    }
    const candidates = (recordsByOwnerId.get(vehicle.customerId) ?? []).filter(
      (other) => !(vin && other.vin) && canMatch(other) && haveCompatibleDescriptions(vehicle, other),
    );
    return candidates.find((other) => other.year === vehicle.year) ?? candidates[0];
  }

  return { addRecord, addMatch, findMatch };
}
