-- name: ReserveRevisions :one
INSERT INTO sync_counters (user_id, revision) VALUES (@user_id, @revision_count)
ON CONFLICT (user_id) DO UPDATE SET revision = sync_counters.revision + excluded.revision
RETURNING revision;

-- name: UpsertNewerRecords :execrows
INSERT INTO sync_records AS stored (user_id, entity, id, revision, updated_at, mutation_id, payload)
SELECT @user_id, unnest(@entities::text[]), unnest(@ids::text[]), unnest(@revisions::bigint[]),
    unnest(@updated_ats::bigint[]), unnest(@mutation_ids::uuid[]), unnest(@payloads::jsonb[])
ON CONFLICT (user_id, entity, id) DO UPDATE
SET revision = excluded.revision, updated_at = excluded.updated_at,
    mutation_id = excluded.mutation_id, payload = excluded.payload
WHERE (stored.updated_at, stored.mutation_id) < (excluded.updated_at, excluded.mutation_id);

-- name: ListRecordsByEntityAndID :many
-- Matches any combination of entities and ids. A join on the pairs compares each pair with each
-- of the user's rows when PostgreSQL underestimates their count.
SELECT entity, id, updated_at, mutation_id, payload FROM sync_records
WHERE user_id = @user_id AND entity = ANY(@entities::text[]) AND id = ANY(@ids::text[]);

-- name: ListRecordsAfterRevision :many
-- The subquery hides row_limit from the planner, which then reads the index in revision order.
-- With a visible limit above its row estimate for user_id, it reads and sorts all of the user's rows.
SELECT entity, id, revision, updated_at, mutation_id, payload FROM sync_records
WHERE user_id = @user_id AND revision > @revision
ORDER BY revision
LIMIT (SELECT @row_limit::integer);

-- name: GetSyncEpoch :one
SELECT epoch FROM sync_epoch;

-- name: RotateSyncEpoch :exec
UPDATE sync_epoch SET epoch = gen_random_uuid();
