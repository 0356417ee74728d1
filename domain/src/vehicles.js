import { compareStrings } from './compareStrings.js';
import { DAY_MS } from './dates.js';
import { buildPlateKey } from './plates.js';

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

/** Returns the last mileage that was read during `order`, or null. */
export function getOrderMileage({ intakeMileage, exitMileage }) {
  return exitMileage ?? intakeMileage;
}

const getVisitTime = ({ arrivedAt, openedAt }) => arrivedAt ?? openedAt;

/** The event of the edit that gives `order` its first mileage keeps that of `vehicle`, so that it can return. */
export function buildMileageEventPayload(vehicle, order) {
  return getOrderMileage(order) === null ? { previousMileage: vehicle.mileage } : {};
}

export function findMileageEvent({ events }) {
  return events.findLast((event) => 'previousMileage' in event.eventPayload);
}

function listMileages(orders) {
  return orders.map((order) => (order ? getOrderMileage(order) : null));
}

/** Lists the orders other than `id` that have a mileage, oldest first. */
function listOtherVisits(vehicleOrders, { id }) {
  return vehicleOrders
    .filter((other) => other.id !== id && getOrderMileage(other) !== null)
    .sort((left, right) => compareStrings(getVisitTime(left), getVisitTime(right)));
}

/**
 * Returns the mileage of `vehicle` once `order` becomes `changedOrder`. `order` is undefined for a create, and
 * `changedOrder` for a delete. `vehicleOrders` are the vehicle's orders, with their ids, times, mileages and events.
 */
export function calculateVehicleMileage({ vehicle, vehicleOrders, order, changedOrder }) {
  const [oldMileage, newMileage] = listMileages([order, changedOrder]);
  if (oldMileage === newMileage) {
    return vehicle.mileage;
  }
  const otherVisits = listOtherVisits(vehicleOrders, order ?? changedOrder);
  const findVisitAfter = (time) => otherVisits.findLast((visit) => getVisitTime(visit) > time);

  if (newMileage !== null) {
    return findVisitAfter(getVisitTime(changedOrder)) ? vehicle.mileage : newMileage;
  }
  if (oldMileage !== vehicle.mileage) {
    return vehicle.mileage;
  }
  const { createdAt, eventPayload } = findMileageEvent(order);
  const laterVisit = findVisitAfter(createdAt);
  return laterVisit ? getOrderMileage(laterVisit) : eventPayload.previousMileage;
}

/**
 * Later visits keep the mileage of `order` as their `previousMileage`. Lists their events with the mileage that replaces
 * it, so that a corrected or removed mileage never returns. The arguments are those of `calculateVehicleMileage`.
 */
export function listCorrectedMileageEvents({ vehicleOrders, order, changedOrder }) {
  const [oldMileage, newMileage] = listMileages([order, changedOrder]);
  if (oldMileage === null) {
    return [];
  }
  const { createdAt, eventPayload } = findMileageEvent(order);
  const laterVisits = listOtherVisits(vehicleOrders, order).filter(
    (visit) => findMileageEvent(visit).createdAt >= createdAt,
  );
  const previousMileage = newMileage ?? eventPayload.previousMileage;
  // A visit that read the same mileage is its source for the visits after it.
  const hasOtherSource = (index) => listMileages(laterVisits.slice(0, index)).includes(oldMileage);
  return laterVisits
    .map(findMileageEvent)
    .filter((event, index) => event.eventPayload.previousMileage === oldMileage && !hasOtherSource(index))
    .map((event) => ({ ...event, eventPayload: { ...event.eventPayload, previousMileage } }));
}

/** Returns the one of `vehicles` that has `vin`, or `plate` apart from its dashes. Either can be missing. */
export function findSimilarVehicle(vehicles, { plate, vin }) {
  const plateKey = plate && buildPlateKey(plate);
  return vehicles.find((vehicle) => (vin && vehicle.vin === vin) || buildPlateKey(vehicle.plate) === plateKey);
}

/** Returns the time of the latest delivery among `vehicleOrders`, or null. */
export function findLastVisitTime(vehicleOrders) {
  const deliveryTimes = vehicleOrders.filter(({ status }) => status === 'delivered').map(({ closedAt }) => closedAt);
  return deliveryTimes.sort().at(-1) ?? null;
}
