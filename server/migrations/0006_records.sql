-- Up Migration

-- content holds the validated fields of a record, and is NULL in the tombstone of a deleted one. Its tripId and vesselId
-- have no foreign key: foreign keys bypass row-level security, and a catch can arrive before its trip.
CREATE TABLE vessels (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  change_number bigint NOT NULL,
  format_version smallint NOT NULL DEFAULT 1,
  content jsonb,
  PRIMARY KEY (owner_id, id),
  UNIQUE (owner_id, change_number)
);
CREATE TABLE trips (LIKE vessels INCLUDING ALL, FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE);
CREATE TABLE catches (LIKE vessels INCLUDING ALL, FOREIGN KEY (owner_id) REFERENCES users ON DELETE CASCADE);

-- A writer locks its user's row until it commits, so change numbers become visible in ascending order.
CREATE TABLE sync_counters (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  last_change_number bigint NOT NULL,
  last_checkpoint_id uuid NOT NULL
);

-- One row for each write transaction. A checkpoint that a phone knows and this table lacks was lost in a restore.
CREATE TABLE sync_checkpoints (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (owner_id, id)
);

DO $$
DECLARE
  -- Roles are cluster-wide. A role for each database owner needs no ADMIN option on another owner's role, and gives no
  -- access to another owner's database.
  record_role name := 'chakara_records_' || current_user;
  -- From PostgreSQL 16, membership alone does not permit SET ROLE.
  set_role_privilege text := CASE WHEN current_setting('server_version_num')::integer >= 160000 THEN 'SET' ELSE 'MEMBER' END;
  table_name text;
BEGIN
  -- A concurrent migration of another database can create or grant the role first.
  BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = record_role) THEN
      EXECUTE format('CREATE ROLE %I NOLOGIN', record_role);
    END IF;
  EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
  END;
  BEGIN
    IF NOT pg_has_role(record_role, set_role_privilege) THEN
      EXECUTE format('GRANT %I TO CURRENT_USER', record_role);
    END IF;
  EXCEPTION WHEN unique_violation THEN NULL;
  END;

  EXECUTE format('CREATE FUNCTION get_record_role() RETURNS text IMMUTABLE RETURN %L', record_role);

  FOREACH table_name IN ARRAY ARRAY['vessels', 'trips', 'catches', 'sync_counters', 'sync_checkpoints'] LOOP
    EXECUTE format('GRANT SELECT, INSERT, UPDATE ON %I TO %I', table_name, record_role);
    -- FORCE would hide rows from the table owner's backups and account deletions.
    EXECUTE format('ALTER TABLE %I ENABLE ROW LEVEL SECURITY', table_name);
    -- After a transaction that set app.user_id ends, the setting is the empty string.
    EXECUTE format(
      $policy$CREATE POLICY owner_only ON %I USING (owner_id = nullif(current_setting('app.user_id', true), '')::uuid)$policy$,
      table_name
    );
  END LOOP;
END
$$;
