-- Up Migration
-- The provider's last good answer, served when the provider cannot be asked.
CREATE TABLE stored_copies (
  link_id bigint NOT NULL REFERENCES contract_links ON DELETE CASCADE,
  resource text NOT NULL,
  body json NOT NULL,
  digest text NOT NULL,
  fetched_at timestamptz NOT NULL,
  -- Recognizes the provider's bytes that the body was made from.
  fingerprint json,
  PRIMARY KEY (link_id, resource)
);
