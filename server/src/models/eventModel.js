export const EVENT_JSON = `json_build_object(
  'orderId', order_id, 'eventType', event_type, 'actorId', actor_id, 'eventPayload', event_payload,
  'createdAt', format_timestamp(created_at))`;

/** As in `getOrderWriteTime`, a `createdAt` before the order's `openedAt` is raised to it. */
export async function insertEvent(db, { companyId, orderId, eventType, actorId, eventPayload, createdAt }) {
  await db.execute(
    `INSERT INTO order_events (company_id, order_id, event_type, actor_id, event_payload, created_at)
     VALUES ($1, $2, $3, $4, $5, greatest($6, (SELECT opened_at FROM orders WHERE company_id = $1 AND id = $2)))`,
    [companyId, orderId, eventType, actorId, eventPayload, createdAt],
  );
}
