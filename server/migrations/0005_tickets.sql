-- Up Migration
CREATE SEQUENCE ticket_protocols;

CREATE TABLE tickets (
  ticket_id text PRIMARY KEY DEFAULT gen_random_uuid(),
  link_id bigint NOT NULL REFERENCES contract_links ON DELETE CASCADE,
  protocol text NOT NULL,
  subject text NOT NULL,
  invoice_id text,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  -- A lease, so that sending to a slow provider holds no database connection.
  delivering_until timestamptz
);
CREATE INDEX ON tickets (link_id);

CREATE TABLE ticket_messages (
  ticket_id text NOT NULL REFERENCES tickets ON DELETE CASCADE,
  message_id text NOT NULL DEFAULT gen_random_uuid(),
  -- Orders messages sent at the same instant.
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  author text NOT NULL CHECK (author IN ('subscriber', 'agent')),
  body text NOT NULL,
  sent_at timestamptz NOT NULL,
  unread boolean NOT NULL DEFAULT false,
  -- The last three are for the subscriber's messages.
  delivery text CHECK (delivery IN ('pending', 'delivered', 'refused')),
  idempotency_key text,
  content_digest text,
  PRIMARY KEY (ticket_id, message_id)
);
CREATE INDEX ON ticket_messages (ticket_id, sent_at, sequence);
CREATE INDEX ON ticket_messages (idempotency_key) WHERE idempotency_key IS NOT NULL;
CREATE INDEX ON ticket_messages (ticket_id) WHERE delivery <> 'delivered';

CREATE TABLE attachments (
  attachment_id text PRIMARY KEY DEFAULT gen_random_uuid(),
  ticket_id text NOT NULL,
  message_id text NOT NULL,
  position smallint NOT NULL,
  file_name text NOT NULL,
  -- An agent's file has only its source until it has been fetched.
  source_path text,
  mime_type text,
  bytes bytea,
  thumbnail bytea,
  UNIQUE (ticket_id, message_id, position),
  FOREIGN KEY (ticket_id, message_id) REFERENCES ticket_messages ON DELETE CASCADE
);
-- Already compressed, and read in slices.
ALTER TABLE attachments ALTER bytes SET STORAGE EXTERNAL;
