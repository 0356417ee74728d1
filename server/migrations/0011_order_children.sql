-- Up Migration

-- A copy of an open order's children as the API returns them. It is read only while children_version equals
-- sync_version. A migration that changes a child's fields must set children_version to NULL.
ALTER TABLE orders ADD COLUMN children json, ADD COLUMN children_version bigint;
