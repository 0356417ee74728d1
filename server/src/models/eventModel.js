export const EVENT_JSON = `json_build_object(
  'orderId', order_id, 'eventType', event_type, 'actorId', actor_id, 'eventPayload', event_payload,
  'createdAt', format_timestamp(created_at))`;

/** Resolves to the stored event. As in `getOrderWriteTime`, a `createdAt` before the order's `openedAt` is raised to it. */
export async function insertEvent(db, { companyId, orderId, eventType, actorId, eventPayload, createdAt }) {
  const { event } = await db.queryRow(
    `INSERT INTO order_events (company_id, order_id, event_type, actor_id, event_payload, created_at)
     VALUES ($1, $2, $3, $4, $5, greatest($6, (SELECT opened_at FROM orders WHERE company_id = $1 AND id = $2)))
     RETURNING ${EVENT_JSON} AS event`,
    [companyId, orderId, eventType, actorId, eventPayload, createdAt],
  );
  return event;
}

/** Replaces the payload of the order's event at `createdAt` that has a `previousMileage`, and makes phones pull the order. */
export async function updateMileageEvent(db, { companyId, orderId, createdAt, eventPayload, syncVersion }) {
  await db.execute(
    `WITH changed_order AS (UPDATE orders SET sync_version = $5 WHERE company_id = $1 AND id = $2)
     UPDATE order_events SET event_payload = $4
     WHERE company_id = $1 AND order_id = $2 AND created_at = $3 AND event_payload ? 'previousMileage'`,
    [companyId, orderId, createdAt, eventPayload, syncVersion],
  );
}
