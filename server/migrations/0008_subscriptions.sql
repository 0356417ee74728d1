-- Up Migration

-- A row is a store subscription or an operator's grant. The best of an owner's rows sets the plan of their companies.
CREATE TABLE subscriptions (
  source text NOT NULL CHECK (source IN ('ios', 'android', 'grant')),
  -- The App Store's originalTransactionId, Google Play's purchase token, or for a grant the owner's id.
  source_id text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purchase_token text,
  plan text NOT NULL CHECK (plan IN ('basic', 'pro')),
  plan_expires_at timestamptz NOT NULL,
  -- The end of the latest Pro period. It stays after a downgrade, for the companies that Basic does not cover.
  pro_expires_at timestamptz,
  -- The plan of the next period. NULL when the subscription does not renew.
  renewal_plan text CHECK (renewal_plan IN ('basic', 'pro')),
  -- Google Play issues a new token for a plan change. The row stays, so that the old token grants nothing again.
  is_replaced boolean NOT NULL DEFAULT false,
  -- When the store request that produced these values started.
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (source, source_id)
);
CREATE INDEX ON subscriptions (owner_id);

-- True for the company that its owner chose for Basic. Without a choice, Basic covers the oldest company.
ALTER TABLE companies ADD COLUMN is_basic_choice boolean NOT NULL DEFAULT false;
