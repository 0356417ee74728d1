-- Runs in the transaction that loads a backup, before any migration. It must suit the schema of every older backup.

-- The dump clears it.
RESET search_path;

-- The schema of release 1.0.0 lacks it.
ALTER TABLE companies ADD COLUMN IF NOT EXISTS next_credit_no integer NOT NULL DEFAULT 1;

UPDATE companies SET
  next_order_no = GREATEST(next_order_no, "nextOrderNo"),
  next_quote_no = GREATEST(next_quote_no, "nextQuoteNo"),
  next_receipt_no = GREATEST(next_receipt_no, "nextReceiptNo"),
  next_credit_no = GREATEST(next_credit_no, "nextCreditNo")
FROM restore_input, json_to_recordset(recorded_counters)
  AS recorded ("companyId" uuid, "nextOrderNo" integer, "nextQuoteNo" integer, "nextReceiptNo" integer, "nextCreditNo" integer)
WHERE companies.id = recorded."companyId";

UPDATE companies SET
  next_order_no = next_order_no + skip_count,
  next_quote_no = next_quote_no + skip_count,
  next_receipt_no = next_receipt_no + skip_count,
  next_credit_no = next_credit_no + skip_count
FROM restore_input;

-- Any of these may have been used or revoked after the backup. A phone whose session ends also deletes its cache.
DELETE FROM sessions;
DELETE FROM sign_in_codes;
DELETE FROM invites;

-- The media cleanup starts its delay again. The schema of release 1.0.0 lacks the table.
SELECT to_regclass('unreferenced_files') IS NOT NULL AS has_unreferenced_files \gset
\if :has_unreferenced_files
  DELETE FROM unreferenced_files;
\endif
