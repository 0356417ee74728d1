-- Up Migration

-- signature_path is SVG path data.
ALTER TABLE quotes ADD COLUMN approval_contact text, ADD COLUMN signature_path text;
