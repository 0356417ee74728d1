-- Up Migration

ALTER TABLE notes ADD COLUMN is_customer_visible boolean NOT NULL DEFAULT false;

ALTER TABLE media ADD COLUMN is_customer_visible boolean NOT NULL DEFAULT false, ADD COLUMN caption text;

-- Set from "Found more work" until a manager quotes or clears it.
ALTER TABLE orders ADD COLUMN found_work_at timestamptz, ADD COLUMN found_work_by uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON orders (found_work_by) WHERE found_work_by IS NOT NULL;
