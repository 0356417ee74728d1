import { companyFields, getOrderWriteTime } from '@hoistbook/domain';

import * as userModel from '../models/userModel.js';
import { findVisibleCustomer } from './customerController.js';
import { findVisibleVehicle } from './vehicleController.js';

/** Returns undefined when `languageTag` is not a locale, such as "*". */
function parseLocale(languageTag) {
  return companyFields.locale.safeParse(languageTag).data;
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
    deviceLocale: parseLocale(context.acceptedLanguage),
    issuedAt: getOrderWriteTime(order, context.writtenAt),
  };
}
