-- Up Migration

ALTER TABLE notes ADD COLUMN is_customer_visible boolean NOT NULL DEFAULT false;

ALTER TABLE media
  ADD COLUMN is_customer_visible boolean NOT NULL DEFAULT false,
  ADD COLUMN caption text,
  ADD COLUMN updated_at timestamptz;
UPDATE media SET updated_at = created_at;
ALTER TABLE media ALTER COLUMN updated_at SET NOT NULL;

-- Photos that were deleted from the gallery, and that a quote or receipt still prints.
CREATE TABLE document_photos (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  content_type text NOT NULL,
  storage_key text NOT NULL,
  PRIMARY KEY (company_id, id)
);

-- Set from "Found more work" until a manager quotes or clears it.
ALTER TABLE orders ADD COLUMN found_work_at timestamptz, ADD COLUMN found_work_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON orders (found_work_by) WHERE found_work_by IS NOT NULL;

-- Release 1.0.0 derived the flag from a ready_for_quote event, until the order left the status diagnosing.
UPDATE orders SET found_work_at = latest.created_at, found_work_by = latest.actor_id
FROM (
  SELECT DISTINCT ON (company_id, order_id) * FROM order_events
  WHERE event_type = 'ready_for_quote' OR event_payload ->> 'fromStatus' = 'diagnosing'
  ORDER BY company_id, order_id, position DESC
) AS latest
WHERE (latest.company_id, latest.order_id) = (orders.company_id, orders.id)
  AND latest.event_type = 'ready_for_quote' AND orders.status = 'diagnosing';
