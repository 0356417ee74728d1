-- Up Migration

-- A code lasts 10 minutes, so the pending ones are not converted.
DROP TABLE sign_in_codes;

-- A code is a keyed hash of its row's id, and is not stored.
CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('sign_in', 'delete_account')),
  -- The IP address that requested a short code. NULL for the long code, which all addresses share.
  address_hash text,
  attempt_count integer NOT NULL DEFAULT 0,
  other_address_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL,
  UNIQUE NULLS NOT DISTINCT (email, purpose, address_hash)
);

ALTER TABLE refresh_tokens ADD COLUMN is_superseded boolean NOT NULL DEFAULT false;

-- A phone that presents one of these tokens deletes the account's data.
CREATE TABLE deleted_account_tokens (
  token_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- What the deletion page shows when a completed form is submitted again.
CREATE TABLE deletion_results (
  form_hash text PRIMARY KEY,
  had_account boolean NOT NULL,
  expires_at timestamptz NOT NULL
);

UPDATE customers
SET phone = NULL, email = NULL, address = NULL, tax_id = NULL, notes = NULL,
  search_text = split_part(search_text, E'\n', 1)
WHERE deleted_at IS NOT NULL;
