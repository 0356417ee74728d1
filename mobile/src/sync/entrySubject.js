import { selectOrder, selectOrderVehicle, selectTables } from '../store/recordSelectors';
import { getRecord } from '../store/recordTable';
import { formatOrderTitle, joinDetails } from '../utils/textFormat';
import { OPERATIONS } from './operations';

/** Returns the name of the record that a write changes, or undefined for the company and for a record not in `state`. */
export function findEntrySubject(state, { type, payload }) {
  const { tableName, getRecordId } = OPERATIONS[type];
  if (tableName === 'company') {
    return undefined;
  }
  if (tableName === 'orders') {
    const order = selectOrder(state, getRecordId(payload));
    return order && joinDetails(order.number && formatOrderTitle(order), selectOrderVehicle(state, order).plate);
  }
  const record = getRecord(selectTables(state)[tableName], getRecordId(payload));
  return record && (record.name ?? record.plate ?? record.title);
}
