-- Up Migration

-- The result of calculatePartsCost when the receipt was issued. Its snapshot holds no cost, and after a void the order's
-- lines can change. Both are NULL when no part had a cost.
ALTER TABLE receipts ADD COLUMN costed_parts_subtotal numeric(20, 2), ADD COLUMN parts_cost numeric(20, 2);
