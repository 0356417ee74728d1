import { CACHED_ORDER_DAYS, compareAmounts, compareStrings, DAY_MS, isOrderOpen } from '@hoistbook/domain';

import { historyTrimmed } from '../store/cacheSlice';
import { refersToRecord } from '../store/entryLinks';
import { selectOpenOrders, selectOrders } from '../store/recordSelectors';
import { updateCache } from './cacheUpdates';
import { getServerTime } from './clockOffset';

const MAX_OLD_ORDER_COUNT = 500;
const MAX_HISTORY_COUNT = 500;

/** Returns the settled orders that closed before the cached period, and that neither the board nor the outbox needs. */
function listOldOrders(state, { now, boardVehicleIds }) {
  const periodStart = new Date(now - CACHED_ORDER_DAYS * DAY_MS).toISOString();
  return selectOrders(state).filter(
    (order) =>
      !isOrderOpen(order) &&
      order.closedAt < periodStart &&
      compareAmounts(order.balanceDue ?? 0, 0) === 0 &&
      !boardVehicleIds.has(order.vehicleId) &&
      !state.outbox.some((entry) => refersToRecord(entry, order.id)),
  );
}

/** Orders of the most recently fetched histories come first, and then the most recently closed ones. */
function sortByPriority(orders, historyIds) {
  const indexById = new Map(historyIds.map((id, index) => [id, index]));
  const getHistoryIndex = ({ vehicleId, customerId }) =>
    Math.max(indexById.get(vehicleId) ?? -1, indexById.get(customerId) ?? -1);
  return orders.sort(
    (left, right) => getHistoryIndex(right) - getHistoryIndex(left) || compareStrings(right.closedAt, left.closedAt),
  );
}

/** Bounds the cache. Call it when a company opens, while no screen shows an old order. */
export function evictOldOrders() {
  return async (dispatch, getState, { services: { clock } }) => {
    const state = getState();
    const { cacheKey, completeHistoryIds: historyIds } = state.cache;
    const boardVehicleIds = new Set(selectOpenOrders(state).map((order) => order.vehicleId));
    const oldOrders = listOldOrders(state, { now: getServerTime(state, clock), boardVehicleIds });
    const evictedOrders = sortByPriority(oldOrders, historyIds).slice(MAX_OLD_ORDER_COUNT);

    const incompleteIds = new Set(evictedOrders.flatMap(({ vehicleId, customerId }) => [vehicleId, customerId]));
    const completeHistoryIds = historyIds
      .filter((id, index) => boardVehicleIds.has(id) || index >= historyIds.length - MAX_HISTORY_COUNT)
      .filter((id) => !incompleteIds.has(id));
    const evictedOrderIds = evictedOrders.map((order) => order.id);
    await dispatch(updateCache(historyTrimmed({ cacheKey, evictedOrderIds, completeHistoryIds })));
  };
}
