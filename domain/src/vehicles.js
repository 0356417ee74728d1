import { DAY_MS } from './dates.js';
import { findCreationEvent } from './orders.js';

const YEAR_MS = 365 * DAY_MS;
const MAX_YEARLY_DISTANCE = 50_000;

/** A mileage below the vehicle's recorded one needs the user's confirmation. */
export function isMileageLower(mileage, vehicle) {
  return Number.isInteger(mileage) && Number.isInteger(vehicle.mileage) && mileage < vehicle.mileage;
}

/** So does an increase of over MAX_YEARLY_DISTANCE for each started year since the last visit, such as an extra digit. */
export function isMileageImplausible(mileage, vehicle, now) {
  const yearCount = Math.max(Math.ceil((now - Date.parse(vehicle.lastVisitAt ?? vehicle.createdAt)) / YEAR_MS), 1);
  return Number.isInteger(vehicle.mileage) && mileage - vehicle.mileage > yearCount * MAX_YEARLY_DISTANCE;
}

/**
 * Returns the mileage of `vehicle` once the intake mileage of `order` becomes `intakeMileage`, which is null when it is
 * cleared or the order is deleted. `vehicleOrders` are the vehicle's orders, with `id`, `openedAt` and `intakeMileage`.
 */
export function calculateVehicleMileage({ vehicle, vehicleOrders, order, intakeMileage }) {
  const otherOrders = vehicleOrders.filter((other) => other.id !== order.id && other.intakeMileage !== null);
  if (intakeMileage !== null) {
    return otherOrders.some((other) => other.openedAt > order.openedAt) ? vehicle.mileage : intakeMileage;
  }
  const isFromOrder =
    order.intakeMileage !== null &&
    order.intakeMileage === vehicle.mileage &&
    !otherOrders.some((other) => other.intakeMileage === vehicle.mileage);
  return isFromOrder ? findCreationEvent(order).eventPayload.previousMileage : vehicle.mileage;
}

/** Returns the time of the latest delivery among `vehicleOrders`, or null. */
export function findLastVisitTime(vehicleOrders) {
  const deliveryTimes = vehicleOrders.filter(({ status }) => status === 'delivered').map(({ closedAt }) => closedAt);
  return deliveryTimes.sort().at(-1) ?? null;
}
