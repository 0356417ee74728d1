-- Up Migration

ALTER TABLE orders DROP COLUMN children, DROP COLUMN children_version;
