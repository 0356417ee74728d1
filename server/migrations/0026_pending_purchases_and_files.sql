-- Up Migration

-- Google Play purchases that wait for their payment. They grant nothing until a recheck finds them paid.
CREATE TABLE pending_purchases (
  platform text NOT NULL,
  purchase_token text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  product_id text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (platform, purchase_token)
);
CREATE INDEX ON pending_purchases (owner_id);

-- Files and company directories in the media directory that no row refers to. The cleanup deletes them after a delay.
CREATE TABLE unreferenced_files (
  storage_key text PRIMARY KEY,
  company_id uuid NOT NULL,
  marked_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON unreferenced_files (company_id);
