-- Up Migration

CREATE TABLE publications (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  dataset required_text NOT NULL,
  source required_text NOT NULL,
  description text NOT NULL,
  published_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  published_by text NOT NULL DEFAULT session_user,
  item_count integer NOT NULL,
  added_count integer NOT NULL,
  changed_count integer NOT NULL,
  removed_count integer NOT NULL,
  -- The snapshot that a rollback restores.
  items json NOT NULL
);

-- Instances poll this table. A revision is random, not a counter, so that it
-- never repeats after the database is restored from a backup.
CREATE TABLE dataset_revisions (
  dataset required_text PRIMARY KEY,
  revision uuid NOT NULL DEFAULT gen_random_uuid()
);
