-- Up Migration

CREATE TABLE support_tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL CHECK (category IN ('onboarding', 'training', 'problem', 'deletion')),
  message text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'closed')),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Equal for two deletion requests, and for two tickets with the same category and message.
  deduplication_key text GENERATED ALWAYS AS (
    CASE WHEN category = 'deletion' THEN category ELSE category || ':' || md5(message) END
  ) STORED
);
CREATE INDEX support_tickets_user_id_index ON support_tickets (user_id, created_at);
CREATE UNIQUE INDEX support_tickets_open_index ON support_tickets (user_id, deduplication_key) WHERE status = 'open';

-- A report is not linked to the user who sent it.
CREATE TABLE diagnostic_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  received_at timestamptz NOT NULL,
  format_version smallint NOT NULL DEFAULT 1,
  report jsonb NOT NULL
);
CREATE INDEX diagnostic_reports_received_at_index ON diagnostic_reports (received_at);

CREATE VIEW open_tickets AS
SELECT support_tickets.id, email, category, (support_tickets.created_at AT TIME ZONE 'Asia/Kolkata')::date + 30 AS due_date,
       support_tickets.created_at, message
FROM support_tickets JOIN users ON users.id = user_id
WHERE status = 'open'
ORDER BY support_tickets.created_at;

CREATE FUNCTION get_user_id(email text) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
DECLARE
  user_id uuid := (SELECT id FROM users WHERE users.email = lower(trim(get_user_id.email)));
BEGIN
  IF user_id IS NULL THEN
    RAISE no_data_found USING MESSAGE = format('No user has the e-mail address %L', email);
  END IF;

  RETURN user_id;
END
$$;

-- The following functions run with the privileges of their owner. pg_temp is last in search_path, so that a temporary
-- table of the caller cannot shadow a table of the schema.
CREATE FUNCTION close_ticket(ticket_id uuid) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE support_tickets SET status = 'closed' WHERE id = ticket_id;
  IF NOT FOUND THEN
    RAISE no_data_found USING MESSAGE = format('No ticket has the id %L', ticket_id);
  END IF;

  RETURN format('Closed ticket %s', ticket_id);
END
$$;

CREATE FUNCTION set_user_role(email text, role text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_user_id uuid := get_user_id(email);
  new_role text := lower(trim(role));
BEGIN
  IF (new_role IN ('fisher', 'editor')) IS NOT TRUE THEN
    RAISE invalid_parameter_value USING MESSAGE = format('role must be fisher or editor, received %L', role);
  END IF;
  UPDATE users SET role = new_role WHERE id = target_user_id;

  RETURN format('Set the role of user %s to %s', target_user_id, new_role);
END
$$;

CREATE FUNCTION delete_account(email text) RETURNS text
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  target_user_id uuid := get_user_id(email);
  stored_email text;
BEGIN
  -- Foreign keys delete the user's other rows and set advisories.published_by to NULL.
  DELETE FROM users WHERE id = target_user_id RETURNING users.email INTO stored_email;
  DELETE FROM sign_in_codes WHERE sign_in_codes.email = stored_email;
  DELETE FROM rate_limits WHERE key LIKE '%:' || target_user_id;
  INSERT INTO deleted_users (user_id) VALUES (target_user_id);

  RETURN format('Deleted user %s', target_user_id);
END
$$;

DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'chakara_support') THEN
    CREATE ROLE chakara_support NOLOGIN;
  END IF;
-- Roles are cluster-wide, so a concurrent migration of another database can create the role first.
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END
$$;

REVOKE EXECUTE ON FUNCTION get_user_id, close_ticket, set_user_role, delete_account FROM PUBLIC;
GRANT EXECUTE ON FUNCTION close_ticket, set_user_role, delete_account TO chakara_support;
GRANT SELECT ON open_tickets, diagnostic_reports TO chakara_support;
