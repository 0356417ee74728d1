-- Up Migration

-- Deleted companies whose files may still be in the media directory. A row is removed once its files are gone.
CREATE TABLE pending_file_deletions (company_id uuid PRIMARY KEY);
