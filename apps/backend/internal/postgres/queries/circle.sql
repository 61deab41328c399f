-- name: GetCircleMember :one
SELECT * FROM circle_members WHERE user_id = @user_id;

-- name: LockCircleMember :one
SELECT * FROM circle_members WHERE user_id = @user_id FOR UPDATE;

-- name: CreateCircleMember :exec
INSERT INTO circle_members (user_id, rules_accepted_at) VALUES (@user_id, @rules_accepted_at)
ON CONFLICT DO NOTHING;

-- name: ListFeedPosts :many
-- The limit is a literal: with a parameter, PostgreSQL plans every execution on a large table.
SELECT * FROM readable_posts
WHERE reader_id = @reader_id AND group_slug = @group_slug AND parent_id IS NULL AND sequence_number < @cursor
ORDER BY sequence_number DESC
LIMIT 21;

-- name: ListReplies :many
SELECT * FROM readable_posts
WHERE reader_id = @reader_id AND parent_id = @parent_id::uuid AND sequence_number > @cursor
ORDER BY sequence_number
LIMIT @row_limit;

-- name: GetReadablePost :one
SELECT * FROM readable_posts WHERE reader_id = @reader_id AND id = @id;

-- name: ListOwnPosts :many
SELECT * FROM posts WHERE author_id = @author_id::uuid ORDER BY sequence_number;

-- name: GetAuthoredPost :one
SELECT * FROM posts WHERE id = @id AND author_id IS NOT NULL;

-- name: LockAuthoredPost :one
SELECT * FROM posts WHERE id = @id AND author_id IS NOT NULL FOR UPDATE;

-- name: GetPostByIdempotencyKey :one
SELECT * FROM posts WHERE author_id = @author_id::uuid AND idempotency_key = @idempotency_key::uuid;

-- name: CreatePost :one
INSERT INTO posts (group_slug, parent_id, author_id, idempotency_key, is_anonymous, body, created_at)
VALUES (@group_slug, @parent_id, @author_id::uuid, @idempotency_key::uuid, @is_anonymous, @body, @created_at)
RETURNING *;

-- name: ErasePost :exec
SELECT erase_posts(ARRAY[@id::uuid]);

-- name: PublishPostEvent :exec
SELECT publish_post_event(@event_type::text, @post_id::uuid);

-- name: ListPostSubmissionTimes :many
SELECT created_at FROM post_submissions WHERE user_id = @user_id AND created_at > @window_start ORDER BY created_at;

-- name: CreatePostSubmission :exec
INSERT INTO post_submissions (user_id, created_at) VALUES (@user_id, @created_at);

-- name: DeleteExpiredPostSubmissions :exec
DELETE FROM post_submissions WHERE created_at <= @window_start;

-- name: CreateAuthorBlock :exec
INSERT INTO author_blocks (blocker_id, author_id, is_anonymous, group_slug, created_at)
VALUES (@blocker_id, @author_id, @is_anonymous, @group_slug, @created_at)
ON CONFLICT DO NOTHING;

-- name: ListAuthorBlocks :many
SELECT block.id, author.display_name AS author_name, block.group_slug, block.created_at
FROM author_blocks AS block
LEFT JOIN users AS author ON author.id = block.author_id AND NOT block.is_anonymous
WHERE block.blocker_id = @blocker_id
ORDER BY block.created_at DESC, block.id;

-- name: DeleteAuthorBlock :exec
DELETE FROM author_blocks WHERE id = @id AND blocker_id = @blocker_id;
