export const EVENT_JSON = `json_build_object(
  'orderId', order_id, 'eventType', event_type, 'actorId', actor_id, 'eventPayload', event_payload,
  'createdAt', format_timestamp(created_at))`;

export async function insertEvent(db, { companyId, orderId, eventType, actorId, eventPayload, createdAt }) {
  await db.execute(
    `INSERT INTO order_events (company_id, order_id, event_type, actor_id, event_payload, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [companyId, orderId, eventType, actorId, eventPayload, createdAt],
  );
}
