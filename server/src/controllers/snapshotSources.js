import { findVisibleCustomer } from './customerController.js';
import { findVisibleVehicle } from './vehicleController.js';

/**
 * Loads the records that a quote or receipt of `order` freezes. For a customer or vehicle that was deleted after
 * delivery, it takes the order's own summary.
 */
export async function loadSnapshotSources(context, order) {
  return {
    order,
    company: context.company,
    customer: (await findVisibleCustomer(context, order.customerId)) ?? order.customer,
    vehicle: (await findVisibleVehicle(context, order.vehicleId)) ?? order.vehicle,
    issuedAt: context.writtenAt,
  };
}
