-- Up Migration

CREATE TABLE invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  code_hash text NOT NULL UNIQUE,
  role text NOT NULL CHECK (role IN ('manager', 'staff')),
  expires_at timestamptz NOT NULL,
  used_by uuid REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON invites (company_id);
