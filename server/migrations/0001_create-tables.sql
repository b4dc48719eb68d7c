-- Up Migration

-- A deleted group keeps its row and its devices, so that every phone learns of the deletion.
CREATE TABLE groups (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  key_hash bytea NOT NULL UNIQUE,
  last_sequence bigint NOT NULL DEFAULT 0,
  stored_bytes bigint NOT NULL DEFAULT 0,
  is_deleted boolean NOT NULL DEFAULT false
);

CREATE TABLE devices (
  token_hash bytea PRIMARY KEY,
  group_id bigint NOT NULL REFERENCES groups,
  revision bigint NOT NULL DEFAULT 0
);

-- The fields of a record are text, because its tag authenticates their exact characters.
CREATE TABLE records (
  group_id bigint NOT NULL REFERENCES groups,
  id text COLLATE "C" NOT NULL,
  sequence bigint NOT NULL,
  updated_at text NOT NULL,
  tag text NOT NULL,
  ciphertext text NOT NULL,
  PRIMARY KEY (group_id, id),
  UNIQUE (group_id, sequence)
);
