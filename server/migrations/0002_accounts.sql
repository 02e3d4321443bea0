-- Up Migration
CREATE TABLE accounts (
  account_id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  provider_id text NOT NULL REFERENCES providers,
  subscriber_id text NOT NULL,
  doc_hash bytea NOT NULL,
  password_hash text,
  password_verified_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);
CREATE UNIQUE INDEX ON accounts (provider_id, subscriber_id) WHERE deletion_requested_at IS NULL;
CREATE INDEX ON accounts (doc_hash);
CREATE INDEX ON accounts (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

-- One account's hold on one contract. All that is stored about a contract hangs
-- from its link, so the contract's next holder sees nothing of the last.
CREATE TABLE contract_links (
  link_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  provider_id text NOT NULL,
  contract_id text NOT NULL,
  -- When the contract left the subscriber. A provider's slip can be undone for a while.
  lost_at timestamptz,
  UNIQUE (account_id, contract_id)
);
CREATE INDEX ON contract_links (provider_id, contract_id);

-- The links that the provider's own records still stand behind.
CREATE VIEW held_links AS
SELECT link.*
FROM contract_links link
JOIN accounts account USING (account_id)
JOIN subscriber_index subscriber
  ON subscriber.provider_id = account.provider_id
  AND subscriber.subscriber_id = account.subscriber_id
WHERE account.deletion_requested_at IS NULL
  AND account.doc_hash IN (subscriber.doc_hash, subscriber.other_doc_hash)
  AND link.contract_id = ANY (subscriber.contract_ids);

CREATE TABLE sessions (
  session_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  token_hash text NOT NULL UNIQUE,
  link_id bigint NOT NULL REFERENCES contract_links ON DELETE CASCADE,
  device_id text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  -- Whether use pushes the expiry back.
  renewable boolean NOT NULL
);
CREATE INDEX ON sessions (link_id);

CREATE TABLE sign_in_attempts (
  attempt_id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  doc_hash bytea NOT NULL,
  provider_id text NOT NULL,
  attempted_at timestamptz NOT NULL,
  -- False while the password is still being judged.
  failed boolean NOT NULL DEFAULT false,
  locked_until timestamptz
);
CREATE INDEX ON sign_in_attempts (doc_hash);
