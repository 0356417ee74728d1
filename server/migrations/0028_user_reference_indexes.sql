-- Up Migration

-- Deleting a user clears these references. Without an index, that scans the rows of every company.
CREATE INDEX ON order_events (actor_id);
CREATE INDEX ON notes (author_id);
