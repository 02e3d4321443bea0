-- Up Migration
CREATE TABLE connection_states (
  link_id bigint PRIMARY KEY REFERENCES contract_links ON DELETE CASCADE,
  online boolean NOT NULL,
  -- When the line took this state, and the newest report of it.
  since timestamptz NOT NULL,
  observed_at timestamptz NOT NULL,
  -- The state that the subscriber last had reason to believe.
  announced_online boolean NOT NULL
);
