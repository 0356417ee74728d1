-- Up Migration

ALTER TABLE companies
  ADD COLUMN parts_markup_rate numeric NOT NULL DEFAULT 0,
  ADD COLUMN supplies_rate numeric NOT NULL DEFAULT 0,
  ADD COLUMN supplies_cap numeric(11, 2);

ALTER TABLE customers ADD COLUMN is_tax_exempt boolean NOT NULL DEFAULT false;

-- True once the user has removed the order's shop supplies line, so that it does not return.
ALTER TABLE orders ADD COLUMN has_removed_supplies boolean NOT NULL DEFAULT false;

ALTER TABLE order_lines
  -- A discounted price has as many decimals as make the line amount exact.
  ALTER COLUMN unit_price TYPE numeric,
  ADD COLUMN job_name text,
  ADD COLUMN part_number text,
  ADD COLUMN part_condition text CHECK (part_condition IN ('new', 'used', 'rebuilt')),
  ADD COLUMN unit_cost numeric(11, 2),
  -- A reused line keeps its own labor price and tax rate, and otherwise takes the company's current ones.
  ADD COLUMN has_own_price boolean NOT NULL DEFAULT false,
  ADD COLUMN has_own_tax_rate boolean NOT NULL DEFAULT false,
  ADD COLUMN is_shop_supplies boolean NOT NULL DEFAULT false;

-- The rates at the time of an existing line are unknown. Another nonzero tax rate, or another price for several hours,
-- counts as an earlier rate of the company.
UPDATE order_lines
SET has_own_price = kind = 'labor' AND (
    has_flat_price OR labor_rate = 0 OR (qty = 1 AND coalesce(list_unit_price, unit_price) <> labor_rate)
  ),
  has_own_tax_rate = (tax_rate = 0) <> (CASE kind WHEN 'labor' THEN labor_tax_rate ELSE part_tax_rate END = 0)
FROM companies WHERE companies.id = company_id;

CREATE TABLE job_templates (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  lines json NOT NULL,
  use_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_version bigint NOT NULL,
  PRIMARY KEY (company_id, id)
);
CREATE INDEX ON job_templates (company_id, sync_version);
