-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Only ever an address that the user has proved to be theirs.
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  household_id uuid,
  joined_at timestamptz,
  -- Every household that may hold entries by this user, to be found again on deletion.
  joined_households uuid[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON users (household_id);

CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  country text NOT NULL,
  time_zone text NOT NULL,
  plan text NOT NULL DEFAULT 'free' CHECK (plan IN ('free', 'plus')),
  plan_expires_at timestamptz,
  invite_code text UNIQUE,
  invite_expires_at timestamptz,
  revision integer NOT NULL DEFAULT 0,
  -- Raised only under this row's lock, so that records commit in the order of their numbers.
  sync_cursor bigint NOT NULL DEFAULT 0,
  -- An upper bound: every write adds to it, and the clean-up measures afresh near the limit.
  record_bytes bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 80);
CREATE INDEX ON households (owner_id);

ALTER TABLE users ADD FOREIGN KEY (household_id) REFERENCES households ON DELETE SET NULL;

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- The tokens of deleted accounts, linked to nobody, by which their phones learn to wipe themselves.
CREATE TABLE dead_tokens (
  token_hash bytea PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Who holds a token, and where they belong at this moment.
CREATE VIEW callers AS
  SELECT sessions.token_hash, sessions.expires_at, users.id AS user_id, users.household_id
  FROM sessions JOIN users ON users.id = sessions.user_id
  WHERE sessions.expires_at > now();

-- Each network that asks has a code of its own, so that a stranger's request cancels nobody's.
CREATE TABLE email_codes (
  email text NOT NULL,
  network_hash bytea NOT NULL,
  salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, network_hash)
);

CREATE TABLE social_identities (
  provider text NOT NULL,
  subject text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Kept only to be revoked with the account. It is of no use without the client secret.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON social_identities (user_id);

-- Tokens of deleted accounts that their provider has yet to revoke.
CREATE TABLE revocations (
  token text PRIMARY KEY,
  provider text NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One step of a social sign-in that is under way, found by a secret that works once.
CREATE TABLE social_tickets (
  secret_hash bytea PRIMARY KEY,
  purpose text NOT NULL,
  contents json NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE attempts (
  subject_hash bytea NOT NULL,
  action text NOT NULL,
  scope_hash bytea NOT NULL,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (subject_hash, action, scope_hash)
);
