CREATE TABLE apple_nonces (
    nonce_hash text PRIMARY KEY,
    expires_at timestamptz NOT NULL
);

CREATE TABLE apple_identities (
    subject text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    encrypted_refresh_token bytea NOT NULL
);
CREATE INDEX apple_identities_user_id_index ON apple_identities (user_id);

-- A row outlives its account, so it holds no reference to a user.
CREATE TABLE apple_revocations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    encrypted_refresh_token bytea NOT NULL,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Tombstones: a token of one of these users receives account_deleted.
CREATE TABLE deleted_users (
    user_id uuid PRIMARY KEY
);
