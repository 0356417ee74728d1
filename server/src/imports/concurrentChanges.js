import { buildIdentity, createCustomerIndex } from './customerIndex.js';
import { createFileError } from './fileErrors.js';
import { createVehicleIndex } from './vehicleIndex.js';

/** Compares an import's planned records with what other writes have changed since it was planned. */
export function createConcurrentChanges() {
  const customerIndex = createCustomerIndex();
  const vehicleIndex = createVehicleIndex();
  const deletedIds = new Set();
  const storedIdsByPlannedId = new Map();
  let hasStoredCustomers = false;
  let matchedVehicleCount = 0;

  function addChanges({ customers, vehicles }, tombstones) {
    hasStoredCustomers ||= customers.length > 0;
    customers.forEach(customerIndex.addStoredRecord);
    vehicles.forEach(vehicleIndex.addRecord);
    tombstones.forEach(({ id }) => deletedIds.add(id));
  }

  function selectNewCustomers(customers) {
    for (const customer of hasStoredCustomers ? customers : []) {
      const identity = buildIdentity(customer);
      const matches = customerIndex.listMatches(identity);
      if (matches.length === 1) {
        customerIndex.addMatch(matches[0], identity);
        storedIdsByPlannedId.set(customer.id, matches[0].id);
      }
    }
    return customers.filter(({ id }) => !storedIdsByPlannedId.has(id));
  }

  function selectNewVehicles(vehicles) {
    const newVehicles = vehicles
      .map((vehicle) => ({
        ...vehicle,
        customerId: storedIdsByPlannedId.get(vehicle.customerId) ?? vehicle.customerId,
      }))
      .filter((vehicle) => !vehicleIndex.findMatch(vehicle));
    const orphan = newVehicles.find(({ customerId }) => deletedIds.has(customerId));
    if (orphan) {
      throw createFileError(
        `The customer of row ${orphan.rowNumber} was just deleted. Import the file again to finish.`,
      );
    }
    matchedVehicleCount += vehicles.length - newVehicles.length;
    return newVehicles;
  }

  /** Counts the planned records that another write added first as existing ones. */
  function correctSummary(summary) {
    return {
      ...summary,
      customerCount: summary.customerCount - storedIdsByPlannedId.size,
      vehicleCount: summary.vehicleCount - matchedVehicleCount,
      existingCustomerCount: summary.existingCustomerCount + storedIdsByPlannedId.size,
      existingVehicleCount: summary.existingVehicleCount + matchedVehicleCount,
    };
  }

  return { addChanges, selectNewCustomers, selectNewVehicles, correctSummary };
}
