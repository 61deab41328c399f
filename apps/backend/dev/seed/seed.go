// Package seed creates sample accounts whose data is relative to the current date.
package seed

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"tidelle/backend/internal/httpapi"
	"tidelle/backend/internal/postgres/db"
)

// AccountSpec describes an account. With a CycleCount of zero it has no synced records.
type AccountSpec struct {
	Email       string `json:"email"`
	Description string `json:"description"`
	DisplayName string `json:"displayName"`
	IsPremium   bool   `json:"isPremium"`
	IsModerator bool   `json:"isModerator"`
	CycleCount  int    `json:"cycleCount"`
	// CycleDay is today's 1-based day in the newest cycle, whose predicted length is 29 days.
	CycleDay   int `json:"cycleDay"`
	HabitCount int `json:"habitCount"`
}

// SampleAccounts are created when the development server starts.
var SampleAccounts = []AccountSpec{
	{Email: "premium@tidelle.example", Description: "Premium, 14 months of history", DisplayName: "Maya", IsPremium: true, CycleCount: 15, CycleDay: 11, HabitCount: 5},
	{Email: "free@tidelle.example", Description: "Free, 3 habits", DisplayName: "Noor", CycleCount: 4, CycleDay: 26, HabitCount: 3},
	{Email: "late@tidelle.example", Description: "3 days late", DisplayName: "Elena", CycleCount: 7, CycleDay: 33, HabitCount: 2},
	{Email: "moderator@tidelle.example", Description: "Moderator", DisplayName: "Sam", IsPremium: true, IsModerator: true, CycleCount: 4, CycleDay: 2},
}

// Seeder writes sample data through the real services.
type Seeder struct {
	Pool   *pgxpool.Pool
	Server *httpapi.Server
}

// SeedSamples creates the sample accounts and posts that do not exist yet.
func (s *Seeder) SeedSamples(ctx context.Context) error {
	for _, spec := range SampleAccounts {
		if _, err := s.ensureUser(ctx, spec); err != nil {
			return fmt.Errorf("seed account %s: %w", spec.Email, err)
		}
	}
	return s.seedCircle(ctx)
}

// CreateToken signs in to the account of spec.Email, creating it from spec if it is missing.
func (s *Seeder) CreateToken(ctx context.Context, spec AccountSpec) (string, error) {
	user, err := s.ensureUser(ctx, spec)
	if err != nil {
		return "", err
	}
	session, err := s.Server.Accounts.CreateSession(ctx, user)
	return session.Token, err
}

func (s *Seeder) ensureUser(ctx context.Context, spec AccountSpec) (db.User, error) {
	now := s.Server.Now().Truncate(time.Microsecond)
	user, err := db.New(s.Pool).UpsertUserByEmail(ctx, db.UpsertUserByEmailParams{Email: &spec.Email, CreatedAt: now})
	if err != nil || !user.CreatedAt.Equal(now) {
		return user, err
	}
	_, err = s.Pool.Exec(ctx, "UPDATE users SET display_name = nullif($2, ''), is_moderator = $3 WHERE id = $1",
		user.ID, spec.DisplayName, spec.IsModerator)
	if err != nil {
		return user, err
	}
	if spec.IsPremium {
		if err := s.grantPremium(ctx, user.ID); err != nil {
			return user, err
		}
	}
	if spec.CycleCount == 0 {
		return user, nil
	}
	cycleRecords, startOffsets := buildCycleRecords(now, spec.CycleCount, spec.CycleDay)
	records := slices.Concat(cycleRecords, buildHabitRecords(now, spec.HabitCount, startOffsets))
	_, err = s.Server.Sync.Push(ctx, user.ID, append(records, buildProfileRecord(now)))
	return user, err
}
