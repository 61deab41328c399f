CREATE TABLE sync_epoch (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

CREATE TABLE sync_counters (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    revision bigint NOT NULL
);

CREATE TABLE sync_records (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    entity text NOT NULL,
    id text NOT NULL,
    revision bigint NOT NULL,
    updated_at bigint NOT NULL,
    mutation_id uuid NOT NULL,
    -- NULL marks a tombstone.
    payload jsonb,
    PRIMARY KEY (user_id, entity, id)
);
CREATE UNIQUE INDEX sync_records_revision_index ON sync_records (user_id, revision);
