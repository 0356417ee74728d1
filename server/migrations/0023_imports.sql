-- Up Migration

CREATE TABLE imports (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON imports (created_by);

ALTER TABLE customers
  ADD COLUMN import_id uuid,
  -- The customer's id in the imported file, by which a later file of vehicles names their owner.
  ADD COLUMN external_id text;
CREATE INDEX ON customers (import_id) WHERE import_id IS NOT NULL;

ALTER TABLE vehicles ADD COLUMN import_id uuid;
CREATE INDEX ON vehicles (import_id) WHERE import_id IS NOT NULL;
