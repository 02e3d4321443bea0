-- Up Migration
CREATE TABLE push_installs (
  install_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  token_hash text NOT NULL UNIQUE,
  device_id text NOT NULL,
  -- Raised under this row's lock, so messages commit in the order of their numbers.
  last_sequence integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON push_installs (device_id);

CREATE TABLE push_registrations (
  install_id bigint NOT NULL REFERENCES push_installs ON DELETE CASCADE,
  link_id bigint NOT NULL,
  session_id bigint NOT NULL REFERENCES sessions ON DELETE CASCADE,
  categories jsonb NOT NULL,
  PRIMARY KEY (install_id, link_id)
);
CREATE INDEX ON push_registrations (session_id);

CREATE TABLE push_messages (
  install_id bigint NOT NULL,
  sequence integer NOT NULL,
  link_id bigint NOT NULL,
  silent boolean NOT NULL,
  content jsonb NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (install_id, sequence),
  FOREIGN KEY (install_id, link_id) REFERENCES push_registrations ON DELETE CASCADE
);
CREATE INDEX ON push_messages (sent_at);
