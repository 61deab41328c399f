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

-- name: ListRecordsByKey :many
SELECT entity, id, updated_at, mutation_id, payload FROM sync_records
WHERE user_id = @user_id AND (entity, id) IN (SELECT unnest(@entities::text[]), unnest(@ids::text[]));

-- name: ListRecordsAfterRevision :many
SELECT entity, id, revision, updated_at, mutation_id, payload FROM sync_records
WHERE user_id = @user_id AND revision > @revision
ORDER BY revision
LIMIT @row_limit;

-- name: GetSyncEpoch :one
SELECT epoch FROM sync_epoch;

-- name: RotateSyncEpoch :exec
UPDATE sync_epoch SET epoch = gen_random_uuid();
