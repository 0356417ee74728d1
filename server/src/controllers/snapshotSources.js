import { companyFields, getOrderWriteTime } from '@hoistbook/domain';

import * as userModel from '../models/userModel.js';
import { findVisibleCustomer } from './customerController.js';
import { findVisibleVehicle } from './vehicleController.js';

/** Returns the first tag of the Accept-Language header, or undefined when that is not a locale, such as "*". */
function getRequestLocale(request) {
  return companyFields.locale.safeParse(request.acceptsLanguages()[0]).data;
}

/**
 * Loads the records that a quote or receipt of `order` freezes. For a customer or vehicle that was deleted after
 * delivery, it takes the order's own summary.
 */
export async function loadSnapshotSources(context, order) {
  const technician = order.assignedTo && (await userModel.findUser(context.db, order.assignedTo));
  return {
    order,
    company: context.company,
    customer: (await findVisibleCustomer(context, order.customerId)) ?? order.customer,
    vehicle: (await findVisibleVehicle(context, order.vehicleId)) ?? order.vehicle,
    queuedPhotos: context.body.queuedPhotos,
    technicianName: technician?.displayName,
    deviceLocale: context.request && getRequestLocale(context.request),
    issuedAt: getOrderWriteTime(order, context.writtenAt),
  };
}
