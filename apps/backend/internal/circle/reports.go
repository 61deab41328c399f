package circle

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
)

// Values of posts.status.
const (
	statusReported = "reported"
	statusHidden   = "hidden"
	statusRemoved  = "removed"
)

const autoHideReportCount = 3

var (
	// reportLimit bounds the number of posts that three cooperating accounts can hide.
	reportLimit = ratelimit.Limit{Name: "post_report", MaxCount: 30, Window: time.Hour}

	errOwnPost = apperror.New(apperror.Invalid, "own_post", "operation does not apply to the caller's own post")
)

// ReportPost queues postID for moderation. Only the first report by reporterID counts.
func (s *Service) ReportPost(ctx context.Context, reporterID, postID uuid.UUID, reason string) error {
	if err := s.requireMembership(ctx, reporterID); err != nil {
		return err
	}
	// Account deletion removes the counters whose subject is the user id.
	if err := s.limiter.Consume(ctx, reportLimit, reporterID.String()); err != nil {
		return err
	}
	return postgres.RunInTransaction(ctx, s.pool, func(queries *db.Queries) error {
		// The row lock makes concurrent reports see each other's count.
		post, err := queries.LockAuthoredPost(ctx, postID)
		if err != nil {
			return wrapLookupError(postID, err)
		}
		if *post.AuthorID == reporterID {
			return errOwnPost
		}
		insertedCount, err := queries.CreatePostReport(ctx, db.CreatePostReportParams{PostID: postID, ReporterID: reporterID, Reason: reason})
		if err != nil || insertedCount == 0 || isHiddenStatus(post.Status) {
			return err
		}
		reportCount, err := queries.CountPostReports(ctx, postID)
		if err != nil {
			return err
		}
		if reportCount >= autoHideReportCount && !post.IsRestored {
			return hidePost(ctx, queries, postID, statusHidden)
		}
		return queries.UpdatePostStatus(ctx, db.UpdatePostStatusParams{ID: postID, Status: statusReported})
	})
}

func hidePost(ctx context.Context, queries *db.Queries, postID uuid.UUID, status string) error {
	if err := queries.UpdatePostStatus(ctx, db.UpdatePostStatusParams{ID: postID, Status: status}); err != nil {
		return err
	}
	return queries.PublishPostEvent(ctx, db.PublishPostEventParams{EventType: eventPostHidden, PostID: postID})
}

func isHiddenStatus(status string) bool { return status == statusHidden || status == statusRemoved }
