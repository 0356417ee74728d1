-- Up Migration

-- The result of buildOrderSearchText.
ALTER TABLE orders ADD COLUMN search_text text COLLATE "C" NOT NULL DEFAULT '';

-- Lets a report read a receipt's totals without parsing its whole snapshot.
ALTER TABLE receipts ADD COLUMN totals jsonb GENERATED ALWAYS AS ((snapshot -> 'totals')::jsonb) STORED;

-- For report periods and the batches of exports.
CREATE INDEX ON customers (company_id, created_at, id);
CREATE INDEX ON vehicles (company_id, created_at, id);
CREATE INDEX ON quotes (company_id, sent_at);
CREATE INDEX ON receipts (company_id, issued_at, position);
CREATE INDEX ON payments (company_id, paid_at, position);
