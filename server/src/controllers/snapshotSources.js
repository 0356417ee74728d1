import { requireCustomer } from './customerController.js';
import { requireVehicle } from './vehicleController.js';

/** Loads the records that a quote or receipt of `order` freezes. */
export async function loadSnapshotSources(context, order) {
  return {
    order,
    company: context.company,
    customer: await requireCustomer(context, order.customerId),
    vehicle: await requireVehicle(context, order.vehicleId),
    issuedAt: context.writtenAt,
  };
}
