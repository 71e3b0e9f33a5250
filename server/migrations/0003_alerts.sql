-- Up Migration

CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  regions text[] NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX device_tokens_user_id_index ON device_tokens (user_id);

CREATE TABLE alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  region text NOT NULL,
  -- NULL for an alert that refers to no advisory.
  kind text CHECK (kind IN ('pfz', 'high_bloom', 'warning')),
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);

-- An advisory belongs to its newest alert only, so a republished advisory is not delivered in two alerts.
CREATE TABLE alert_advisories (
  advisory_id uuid PRIMARY KEY REFERENCES advisories ON DELETE CASCADE,
  alert_id uuid NOT NULL REFERENCES alerts ON DELETE CASCADE
);
CREATE INDEX alert_advisories_alert_id_index ON alert_advisories (alert_id);
