-- Up Migration

CREATE TABLE sync_epoch (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  epoch text NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE records (
  -- The household or, for a private record, its author. Nobody can name another's holder, so a
  -- private record cannot be read, overwritten or forestalled.
  holder_id uuid NOT NULL,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  -- The household's cursor when this version was stored.
  seq bigint NOT NULL,
  updated_at bigint NOT NULL,
  -- "C" orders ids as JavaScript does, so that phones and server break a tie alike.
  device_id text COLLATE "C" NOT NULL,
  deleted_at timestamptz,
  -- json, not jsonb: it goes back out as the text that came in.
  body json NOT NULL,
  PRIMARY KEY (holder_id, kind, id)
);
CREATE INDEX ON records (holder_id, seq);
CREATE INDEX ON records (deleted_at) WHERE kind = 'child' AND deleted_at IS NOT NULL;

CREATE FUNCTION without_author(body json) RETURNS json LANGUAGE sql IMMUTABLE AS $$
  SELECT (body::jsonb || '{"authorId": null}')::json
$$;

-- A foreign key cannot point at either of two tables, so these triggers do the cascading.
CREATE FUNCTION erase_held_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM records WHERE holder_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TRIGGER erase_held_records AFTER DELETE ON households
  FOR EACH ROW EXECUTE FUNCTION erase_held_records();
CREATE TRIGGER erase_held_records AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION erase_held_records();

CREATE TABLE documents (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  -- The id of the record that holds this file's title and category.
  id text COLLATE "C" NOT NULL,
  mime_type text NOT NULL,
  bytes bytea NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (household_id, id)
);
-- Photos and PDFs are compressed already.
ALTER TABLE documents ALTER bytes SET STORAGE EXTERNAL;

CREATE TABLE clean_up (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  started_at timestamptz NOT NULL DEFAULT now()
);
INSERT INTO clean_up DEFAULT VALUES;
