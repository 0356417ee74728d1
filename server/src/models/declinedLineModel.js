import { LINE_JSON } from './lineModel.js';

const ANSWER_JSON = `json_build_object(
  'id', id, 'orderId', order_id, 'status', status, 'lines', lines, 'declinedLineIds', declined_line_ids,
  'dismissedLineIds', dismissed_line_ids, 'suppliesRate', supplies_rate::text, 'updatedAt', format_timestamp(updated_at))`;

/**
 * Returns the vehicle's orders with the fields that `listDeclinedLines` reads. It skips those that were closed before
 * the first one with declined work was opened, so a vehicle without declined work has no rows.
 */
export function listOrdersSinceFirstRefusal(db, { companyId, vehicleId }) {
  return db.queryRows(
    `WITH visits AS (SELECT id, status, opened_at, closed_at FROM orders WHERE company_id = $1 AND vehicle_id = $2)
     SELECT status, closed_at AS "closedAt",
       (
         SELECT coalesce(json_agg(${LINE_JSON}), '[]') FROM order_lines WHERE company_id = $1 AND order_id = visits.id
       ) AS lines,
       (
         SELECT coalesce(json_agg(${ANSWER_JSON} ORDER BY position), '[]') FROM quotes
         WHERE company_id = $1 AND order_id = visits.id AND status IN ('accepted', 'rejected')
       ) AS quotes
     FROM visits
     WHERE coalesce(closed_at, 'infinity') >= (
       SELECT min(opened_at) FROM visits
       WHERE (
         SELECT bool_or(status = 'rejected' OR declined_line_ids <> '{}') FROM quotes
         WHERE company_id = $1 AND order_id = visits.id
       )
     )`,
    [companyId, vehicleId],
  );
}
