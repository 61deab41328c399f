package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"tidelle/backend/internal/circle"
)

const sampleReplyInterval = 3 * time.Minute

// seedCircle creates sampleThreads unless the database already has a post.
func (s *Seeder) seedCircle(ctx context.Context) error {
	var hasPosts bool
	if err := s.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM posts)").Scan(&hasPosts); err != nil || hasPosts {
		return err
	}
	for index, thread := range sampleThreads {
		if err := s.createSampleThread(ctx, thread); err != nil {
			return fmt.Errorf("seed thread at index %d: %w", index, err)
		}
	}
	return nil
}

func (s *Seeder) createSampleThread(ctx context.Context, thread sampleThread) error {
	createdAt := s.Server.Now().Add(-time.Duration(thread.ageMinutes) * time.Minute)
	backdatedService := circle.NewService(s.Pool, func() time.Time { return createdAt }, s.Server.Subscriptions, nil)
	createPost := func(sample samplePost, parentID *uuid.UUID) (circle.Post, error) {
		authorID, err := s.ensureCircleMember(ctx, sample.authorName)
		if err != nil {
			return circle.Post{}, err
		}
		return backdatedService.CreatePost(ctx, authorID, circle.NewPost{
			Group: thread.group, ParentID: parentID, Body: sample.body, IsAnonymous: sample.authorName == "", IdempotencyKey: uuid.New(),
		})
	}

	post, err := createPost(thread.post, nil)
	if err != nil {
		return err
	}
	for _, reply := range thread.replies {
		createdAt = createdAt.Add(sampleReplyInterval)
		if _, err := createPost(reply, &post.ID); err != nil {
			return err
		}
	}
	for _, reason := range thread.reportReasons {
		reporterID, err := s.ensureCircleMember(ctx, "")
		if err != nil {
			return err
		}
		if err := s.Server.Circle.ReportPost(ctx, reporterID, post.ID, reason); err != nil {
			return err
		}
	}
	return nil
}

// ensureCircleMember returns the member with displayName, or a new member if displayName is empty.
func (s *Seeder) ensureCircleMember(ctx context.Context, displayName string) (uuid.UUID, error) {
	localPart := strings.ToLower(displayName)
	if displayName == "" {
		localPart = uuid.NewString()
	}
	user, err := s.ensureUser(ctx, AccountSpec{Email: localPart + "@circle.tidelle.example", DisplayName: displayName, IsPremium: true})
	if err != nil {
		return uuid.Nil, err
	}
	return user.ID, s.Server.Circle.AcceptRules(ctx, user.ID)
}
