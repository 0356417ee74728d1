// The changes that a write to an order makes to its vehicle.

import {
  buildVehicleSearchText,
  calculateVehicleMileage,
  findLastVisitTime,
  listCorrectedMileageEvents,
  listDeclinedLines,
  listDocumentNames,
} from '@hoistbook/domain';

import * as declinedLineModel from '../models/declinedLineModel.js';
import * as eventModel from '../models/eventModel.js';
import * as orderModel from '../models/orderModel.js';
import * as vehicleModel from '../models/vehicleModel.js';

/** `order` is undefined for a create, and `changedOrder` for a delete. */
export async function updateVehicleMileage({ db, companyId, syncVersion }, { vehicle, order, changedOrder }) {
  // Only a correction of an earlier reading needs the events.
  const listVisits = order ? orderModel.listVehicleVisitsWithEvents : orderModel.listVehicleVisits;
  const vehicleOrders = await listVisits(db, { companyId, vehicleId: vehicle.id });
  const mileage = calculateVehicleMileage({ vehicle, vehicleOrders, order, changedOrder });
  await vehicleModel.updateDerivedFields(db, { companyId, id: vehicle.id, mileage, syncVersion });
  for (const event of listCorrectedMileageEvents({ vehicleOrders, order, changedOrder })) {
    await eventModel.updateMileageEvent(db, { ...event, companyId, syncVersion });
  }
}

/** Updates the last visit and the declined work, after an answer to a quote or after an order closes or reopens. */
export async function updateVehicleHistory({ db, companyId, syncVersion }, vehicleId) {
  const lastVisitAt = findLastVisitTime(await orderModel.listVehicleVisits(db, { companyId, vehicleId }));
  const declinedLines = listDeclinedLines(
    await declinedLineModel.listOrdersSinceFirstRefusal(db, { companyId, vehicleId }),
  );
  await vehicleModel.updateDerivedFields(db, { companyId, id: vehicleId, lastVisitAt, declinedLines, syncVersion });
}

/** Lets a search find the vehicle by the names that the documents of `order` print. */
export async function addDocumentNames({ db, companyId, syncVersion }, order) {
  const vehicle = await vehicleModel.findVehicle(db, { companyId, vehicleId: order.vehicleId });
  const searchText = vehicle && buildVehicleSearchText(vehicle, listDocumentNames(order));
  if (vehicle && searchText !== vehicle.searchText) {
    await vehicleModel.updateDerivedFields(db, { companyId, id: vehicle.id, searchText, syncVersion });
  }
}
