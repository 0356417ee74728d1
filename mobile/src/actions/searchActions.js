import { fetchOrders } from '../sync/directRequests';

/** The delay between a keystroke and its request. */
export const SEARCH_DEBOUNCE_MS = 200;

/** Caches the order whose own number or whose document's number is `query`, which the server returns first. */
export function fetchNumberedOrder(query) {
  return fetchOrders({ search: query, pageSize: 1 });
}
