-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Formats a timestamp inside JSON like JavaScript's toISOString, so that all API timestamps compare as strings.
CREATE FUNCTION format_timestamp(instant timestamptz) RETURNS text LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

-- The columns are those that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  tax_id text,
  registration_number text,
  address text,
  phone text,
  email text,
  logo_storage_key text,
  currency text NOT NULL,
  time_zone text NOT NULL,
  distance_unit text NOT NULL,
  paper_size text NOT NULL,
  labor_rate numeric(11, 2) NOT NULL,
  labor_tax_rate numeric NOT NULL,
  part_tax_rate numeric NOT NULL,
  tax_label text NOT NULL,
  quote_validity_days integer NOT NULL,
  quote_terms text,
  receipt_terms text,
  plan text NOT NULL DEFAULT 'none' CHECK (plan IN ('none', 'basic', 'pro')),
  plan_expires_at timestamptz,
  next_order_no integer NOT NULL DEFAULT 1,
  next_quote_no integer NOT NULL DEFAULT 1,
  next_receipt_no integer NOT NULL DEFAULT 1,
  -- Incremented by every write to the company's data. The row lock orders those writes.
  sync_version bigint NOT NULL DEFAULT 1,
  -- The sync_version at which this row's own fields last changed.
  record_version bigint NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON companies (owner_id);

CREATE TABLE memberships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'manager', 'staff')),
  active boolean NOT NULL DEFAULT true,
  -- The sync_version at which the role was granted. A cache that was started before it is reset.
  role_version bigint NOT NULL,
  sync_version bigint NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (company_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE TABLE tombstones (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  sync_version bigint NOT NULL,
  PRIMARY KEY (company_id, sync_version, record_type, record_id)
);

-- Keys never expire, because a phone can repeat a write after any time offline.
CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key text NOT NULL,
  company_id uuid REFERENCES companies ON DELETE CASCADE,
  request_line text NOT NULL,
  record_id uuid,
  PRIMARY KEY (user_id, key)
);
