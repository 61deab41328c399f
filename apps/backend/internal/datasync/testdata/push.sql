-- The statements of a five-record push, as a pgbench script.
BEGIN;
INSERT INTO sync_counters (user_id, revision) VALUES (md5(:client_id)::uuid, 5)
ON CONFLICT (user_id) DO UPDATE SET revision = sync_counters.revision + excluded.revision
RETURNING revision \gset
INSERT INTO sync_records AS stored (user_id, entity, id, revision, updated_at, mutation_id, payload)
SELECT md5(:client_id)::uuid, 'dayEntry', '2026-11-0' || record_index, (:revision)::bigint - 5 + record_index,
    (:revision)::bigint, 'ffffffff-ffff-ffff-ffff-ffffffffffff',
    jsonb_build_object('date', '2026-11-01', 'flow', NULL, 'mood', NULL, 'symptoms', '[]'::jsonb, 'note', '')
FROM generate_series(1, 5) AS record_index
ON CONFLICT (user_id, entity, id) DO UPDATE
SET revision = excluded.revision, updated_at = excluded.updated_at,
    mutation_id = excluded.mutation_id, payload = excluded.payload
WHERE (stored.updated_at, stored.mutation_id) < (excluded.updated_at, excluded.mutation_id);
COMMIT;
