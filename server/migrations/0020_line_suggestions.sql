-- Up Migration

-- A suggestion reads its values from its newest line.
ALTER TABLE order_lines ADD COLUMN suggestion_id uuid;

-- A line has its suggestion's description, or one that differs in case, accents or separators.
UPDATE order_lines SET suggestion_id = descriptions.suggestion_id
FROM (
  SELECT company_id, kind, description, coalesce(line_suggestions.id, md5(kind || ':' || regexp_replace(
    lower(normalize(description, NFKD)), '[\u0300-\u036f\s\u200b-\u2015\u202a-\u202e.,()/+#''’·-]', '', 'g'
  ))::uuid) AS suggestion_id
  FROM (SELECT DISTINCT company_id, kind, description FROM order_lines) AS distinct_lines
  LEFT JOIN line_suggestions USING (company_id, kind, description)
) AS descriptions
WHERE (order_lines.company_id, order_lines.kind, order_lines.description)
  = (descriptions.company_id, descriptions.kind, descriptions.description);

CREATE INDEX ON order_lines (company_id, suggestion_id, created_at, position);

ALTER TABLE line_suggestions
  DROP COLUMN kind,
  DROP COLUMN description,
  DROP COLUMN search_text,
  DROP COLUMN qty,
  DROP COLUMN unit_price,
  DROP COLUMN has_flat_price;
