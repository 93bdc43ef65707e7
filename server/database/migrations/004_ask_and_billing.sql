-- Up Migration

-- A free user's questions on the latest day that they asked any.
CREATE TABLE question_counts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  day date NOT NULL,
  ends_at timestamptz NOT NULL,
  count integer NOT NULL
);

-- A subscription in an app store. Its key is what keeps it to one household.
CREATE TABLE purchases (
  id text PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  buyer_id uuid REFERENCES users ON DELETE SET NULL,
  -- Kept to ask the store about renewals.
  receipt text NOT NULL,
  expires_at timestamptz NOT NULL,
  checked_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON purchases (household_id);
CREATE INDEX ON purchases (buyer_id);
CREATE INDEX ON purchases (expires_at);
