-- Revoking a link deletes its row.
CREATE TABLE shares (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    label text NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX shares_user_id_index ON shares (user_id);

CREATE TABLE share_snapshots (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    -- The sync revision from which the app calculated prediction.
    revision bigint NOT NULL,
    time_zone text NOT NULL,
    -- JSON null when the user has no cycle or has paused predictions.
    prediction jsonb NOT NULL
);
