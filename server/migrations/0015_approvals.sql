-- Up Migration

ALTER TABLE quotes
  ADD COLUMN approval_contact text,
  -- SVG path data.
  ADD COLUMN signature_path text,
  -- The company's rate when the quote was issued. It gives the shop supplies of a partial approval.
  ADD COLUMN supplies_rate numeric NOT NULL DEFAULT 0,
  -- Declined or rejected lines that are no longer offered at later visits.
  ADD COLUMN dismissed_line_ids uuid[] NOT NULL DEFAULT '{}';
