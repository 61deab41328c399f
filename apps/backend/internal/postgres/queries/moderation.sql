-- name: CreatePostReport :execrows
INSERT INTO post_reports (post_id, reporter_id, reason) VALUES (@post_id, @reporter_id, @reason)
ON CONFLICT DO NOTHING;

-- name: CountPostReports :one
SELECT count(*) FROM post_reports WHERE post_id = @post_id;

-- name: UpdatePostStatus :exec
UPDATE posts SET status = @status WHERE id = @id;

-- name: RestorePost :exec
UPDATE posts SET status = 'visible', is_restored = true WHERE id = @id;

-- name: SuspendCircleMember :exec
UPDATE circle_members SET suspended_until = @suspended_until::timestamptz WHERE user_id = @user_id;

-- name: CreateModerationAction :exec
INSERT INTO moderation_actions (moderator_id, post_id, action, created_at)
VALUES (@moderator_id::uuid, @post_id, @action, @created_at);

-- name: ListReportedPosts :many
-- Queued posts are ordered hidden first, then oldest first; removed posts newest first.
SELECT
    post.id, post.group_slug, post.parent_id, post.body, post.status, post.created_at,
    ARRAY(SELECT reason FROM post_reports WHERE post_id = post.id ORDER BY reason)::text[] AS reasons
FROM posts AS post
WHERE post.status <> 'visible' AND post.status = ANY(@statuses::text[]) AND post.author_id IS NOT NULL
ORDER BY
    post.status = 'hidden' DESC,
    CASE WHEN post.status = 'removed' THEN post.sequence_number END DESC,
    post.sequence_number
LIMIT @row_limit;
