-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  role text NOT NULL DEFAULT 'fisher' CHECK (role IN ('fisher', 'editor')),
  created_at timestamptz NOT NULL DEFAULT now()
);

-- The only data that remains of a deleted account. It lets the API answer an old token with account_deleted.
CREATE TABLE deleted_users (
  user_id uuid PRIMARY KEY,
  deleted_on date NOT NULL DEFAULT current_date
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The issue time of the newest access token.
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hmac text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- rate-limiter-flexible defines these columns. expire is in milliseconds since the Unix epoch.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  display_name text NOT NULL,
  home_region text NOT NULL,
  landing_centre jsonb NOT NULL,
  units text NOT NULL CHECK (units IN ('km', 'nm')),
  record_keeping boolean NOT NULL,
  disclaimer_accepted_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
