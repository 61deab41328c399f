package circle

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
)

const (
	moderationPageSize = 100
	suspensionDuration = 30 * 24 * time.Hour
)

var errModeratorRequired = apperror.New(apperror.Forbidden, "moderator_required", "operation requires the moderator role")

// ReportedPost is a post as a moderator sees it: without its author, even when the post is named.
type ReportedPost struct {
	ID       uuid.UUID
	Group    string
	Body     string
	IsReply  bool
	IsHidden bool
	// Reasons has one element per report.
	Reasons   []string
	CreatedAt time.Time
}

// ListReportedPosts returns the queue or, with isRemoved, the posts that moderators hid.
func (s *Service) ListReportedPosts(ctx context.Context, moderatorID uuid.UUID, isRemoved bool) ([]ReportedPost, error) {
	if err := s.requireModerator(ctx, moderatorID); err != nil {
		return nil, err
	}
	statuses := []string{statusHidden, statusReported}
	if isRemoved {
		statuses = []string{statusRemoved}
	}
	rows, err := s.queries.ListReportedPosts(ctx, db.ListReportedPostsParams{Statuses: statuses, RowLimit: moderationPageSize})
	if err != nil {
		return nil, fmt.Errorf("list posts with statuses %v: %w", statuses, err)
	}
	posts := make([]ReportedPost, len(rows))
	for index, row := range rows {
		posts[index] = ReportedPost{
			ID: row.ID, Group: row.GroupSlug, Body: row.Body, IsReply: row.ParentID != nil,
			IsHidden: isHiddenStatus(row.Status), Reasons: row.Reasons, CreatedAt: row.CreatedAt,
		}
	}
	return posts, nil
}

// ModeratePost applies action ("hide", "restore" or "suspend") to postID and logs it.
func (s *Service) ModeratePost(ctx context.Context, moderatorID, postID uuid.UUID, action string) error {
	if err := s.requireModerator(ctx, moderatorID); err != nil {
		return err
	}
	return postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		post, err := queries.LockAuthoredPost(ctx, postID)
		if err != nil {
			return wrapLookupError(postID, err)
		}
		if err := s.applyAction(ctx, queries, post, action); err != nil {
			return fmt.Errorf("moderate post_id %s: %w", postID, err)
		}
		return queries.CreateModerationAction(ctx, db.CreateModerationActionParams{
			ModeratorID: moderatorID, PostID: postID, Action: action, CreatedAt: s.now(),
		})
	})
}

func (s *Service) applyAction(ctx context.Context, queries *db.Queries, post db.Post, action string) error {
	switch action {
	case "hide":
		return hidePost(ctx, queries, post.ID, statusRemoved)
	case "restore":
		return queries.RestorePost(ctx, post.ID)
	case "suspend":
		// The author's other posts stay readable: hiding them would link them to this post.
		params := db.SuspendCircleMemberParams{UserID: *post.AuthorID, SuspendedUntil: s.now().Add(suspensionDuration)}
		if err := queries.SuspendCircleMember(ctx, params); err != nil {
			return err
		}
		return hidePost(ctx, queries, post.ID, statusRemoved)
	default:
		return fmt.Errorf("action %q is unknown", action)
	}
}

func (s *Service) requireModerator(ctx context.Context, userID uuid.UUID) error {
	user, err := s.queries.GetUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("get user_id %s: %w", userID, err)
	}
	if !user.IsModerator {
		return errModeratorRequired
	}
	return nil
}
