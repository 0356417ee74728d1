-- Up Migration

-- The latest edit of each field. It describes the stored value only while value_hash matches that value.
CREATE TABLE field_edits (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  record_id uuid NOT NULL,
  field_name text NOT NULL,
  value_hash text NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (company_id, record_id, field_name)
);
CREATE INDEX ON field_edits (author_id);

-- Values that were replaced or deleted by someone who had not seen them. Sync returns them to their author.
CREATE TABLE lost_edits (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  record_type text NOT NULL,
  record_id uuid NOT NULL,
  order_id uuid,
  -- NULL once the author has dismissed the edit.
  lost_values json,
  -- The values that create the record again, when the winner deleted it.
  deleted_record json,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  written_at timestamptz NOT NULL,
  winner_id uuid REFERENCES users ON DELETE SET NULL,
  winner_session_id uuid NOT NULL,
  sync_version bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON lost_edits (company_id, sync_version);

-- The details of the conflict that ended a partly applied edit.
ALTER TABLE idempotency_keys ADD COLUMN conflict jsonb;
