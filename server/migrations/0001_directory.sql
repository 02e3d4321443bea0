-- Up Migration
CREATE TABLE providers (
  provider_id text PRIMARY KEY,
  name text NOT NULL,
  logo_url text,
  api_base text NOT NULL,
  supports_network_config boolean NOT NULL,
  sealed_api_token bytea NOT NULL,
  sealed_webhook_secret bytea NOT NULL,
  speed_test jsonb NOT NULL,
  support_phone text NOT NULL,
  payee_name text,
  enabled boolean NOT NULL,
  -- The start of the last sync that completed. Older events are already in it.
  synced_at timestamptz
);

CREATE TABLE subscriber_index (
  provider_id text NOT NULL REFERENCES providers,
  subscriber_id text NOT NULL,
  -- A removed subscriber keeps a row with no hash and no contracts until the next
  -- sync, so that an older event cannot bring it back.
  doc_hash bytea,
  -- A number that lost its leading zeros can be both a CPF and a CNPJ.
  other_doc_hash bytea,
  -- The fingerprint of DOCUMENT_SALT. The salt itself stays out of the database.
  salt text NOT NULL,
  contract_ids text[] NOT NULL,
  changed_at timestamptz NOT NULL,
  -- Lets a sign-in notice a change that was reported while it was under way.
  password_changed_at timestamptz,
  PRIMARY KEY (provider_id, subscriber_id)
);
CREATE INDEX ON subscriber_index (doc_hash);
CREATE INDEX ON subscriber_index (other_doc_hash) WHERE other_doc_hash IS NOT NULL;
