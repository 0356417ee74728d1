-- Up Migration

-- The approximate size of the order's JSON with its children, so that a page can end before its rows are read.
ALTER TABLE orders ADD COLUMN size_bytes bigint NOT NULL DEFAULT 0;

UPDATE orders SET size_bytes = sizes.size_bytes
FROM (
  SELECT company_id, order_id, sum(size_bytes) AS size_bytes
  FROM (
    SELECT company_id, id AS order_id, octet_length(to_json(orders)::text) AS size_bytes FROM orders
    UNION ALL SELECT company_id, order_id, octet_length(to_json(order_lines)::text) FROM order_lines
    UNION ALL SELECT company_id, order_id, octet_length(to_json(notes)::text) FROM notes
    UNION ALL SELECT company_id, order_id, octet_length(to_json(media)::text) FROM media
    UNION ALL SELECT company_id, order_id, octet_length(to_json(quotes)::text) FROM quotes
    UNION ALL SELECT company_id, order_id, octet_length(to_json(receipts)::text) FROM receipts
    UNION ALL SELECT company_id, order_id, octet_length(to_json(payments)::text) FROM payments
    UNION ALL SELECT company_id, order_id, octet_length(to_json(credits)::text) FROM credits
    UNION ALL SELECT company_id, order_id, octet_length(to_json(order_events)::text) FROM order_events
    -- A draft is returned with a copy of the order's lines.
    UNION ALL SELECT company_id, order_id, octet_length(to_json(order_lines)::text)
      FROM order_lines JOIN quotes USING (company_id, order_id) WHERE quotes.status = 'draft'
  ) AS parts
  GROUP BY company_id, order_id
) AS sizes
WHERE sizes.company_id = orders.company_id AND sizes.order_id = orders.id;

-- session_id has no foreign key, because a phone's outbox outlives its session.
ALTER TABLE idempotency_keys ADD COLUMN session_id uuid, ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON idempotency_keys (session_id, company_id, created_at);

ALTER TABLE tombstones ADD COLUMN created_at timestamptz NOT NULL DEFAULT now();

-- Deletions up to this version may no longer be on record, so a cache from before it must start again.
ALTER TABLE companies ADD COLUMN pruned_version bigint NOT NULL DEFAULT 0;
