-- Up Migration

-- A vehicle without a plate has a generated one, which is never shown.
ALTER TABLE vehicles ADD COLUMN has_plate boolean NOT NULL DEFAULT true;

ALTER TABLE orders
  ADD COLUMN booked_for timestamptz,
  -- NULL while the order is booked.
  ADD COLUMN arrived_at timestamptz,
  ADD COLUMN hold_reason text,
  ADD COLUMN hold_until date,
  ADD COLUMN exit_mileage integer;

UPDATE orders SET arrived_at = opened_at;
