-- Up Migration

CREATE TABLE reminders (
  company_id uuid NOT NULL REFERENCES companies ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL,
  due_at timestamptz NOT NULL,
  done boolean NOT NULL,
  order_id uuid,
  -- With an order_id, this is the customer of that order.
  customer_id uuid,
  kind text CHECK (kind IN ('quoteFollowUp', 'nextService')),
  created_by uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  sync_version bigint NOT NULL,
  PRIMARY KEY (id, company_id),
  FOREIGN KEY (company_id, order_id) REFERENCES orders ON DELETE CASCADE,
  FOREIGN KEY (company_id, customer_id) REFERENCES customers ON DELETE CASCADE
);
CREATE INDEX ON reminders (company_id, sync_version);
CREATE INDEX ON reminders (company_id, done, due_at, id);
CREATE INDEX ON reminders (created_by, due_at);
CREATE INDEX ON reminders (order_id);
CREATE INDEX ON reminders (customer_id);
