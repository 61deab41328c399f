package share

import (
	"context"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	gonanoid "github.com/matoous/go-nanoid/v2"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

const (
	maxShareCount = 5
	tokenLength   = 21
	// tokenAlphabet has no punctuation, which messaging apps can drop from the end of a URL.
	tokenAlphabet = "0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz"
)

var (
	errLabelBlank   = apperror.New(apperror.Invalid, "share_label_blank", "label contains only whitespace")
	errLimitReached = apperror.New(apperror.Conflict, "share_limit_reached", fmt.Sprintf("user already has %d shares", maxShareCount))
)

// Share is a link without its token.
type Share struct {
	ID        uuid.UUID
	Label     string
	CreatedAt time.Time
}

// List is every link of one user.
type List struct {
	Shares []Share
	// RevokesAt is non-nil while the links are paused.
	RevokesAt *time.Time
}

// CreateShare returns a new share and its token, which is stored only as a hash.
func (s *Service) CreateShare(ctx context.Context, userID uuid.UUID, label string, snapshot Snapshot) (Share, string, error) {
	if err := s.subscriptions.RequirePremium(ctx, userID); err != nil {
		return Share{}, "", err
	}
	label = strings.TrimSpace(label)
	if label == "" {
		return Share{}, "", errLabelBlank
	}
	token := gonanoid.MustGenerate(tokenAlphabet, tokenLength)
	var row db.CreateShareRow
	err := s.runWithOwnerLock(ctx, userID, func(queries *db.Queries) error {
		existingRows, err := queries.ListShares(ctx, userID)
		if err != nil {
			return err
		}
		if len(existingRows) >= maxShareCount {
			return errLimitReached
		}
		row, err = queries.CreateShare(ctx, db.CreateShareParams{
			UserID: userID, Label: label, TokenHash: hashToken(token), CreatedAt: s.now(),
		})
		if err != nil {
			return err
		}
		return upsertSnapshot(ctx, queries, userID, snapshot)
	})
	if err != nil {
		return Share{}, "", fmt.Errorf("create share for user_id %s: %w", userID, err)
	}
	return Share(row), token, nil
}

// ListShares returns the links of userID, oldest first. It needs no premium.
func (s *Service) ListShares(ctx context.Context, userID uuid.UUID) (List, error) {
	rows, err := s.queries.ListShares(ctx, userID)
	if err != nil {
		return List{}, fmt.Errorf("list shares of user_id %s: %w", userID, err)
	}
	if len(rows) == 0 {
		return List{}, nil
	}
	premiumUntil, err := s.queries.GetPremiumUntil(ctx, userID)
	if err != nil {
		return List{}, fmt.Errorf("get premium_until of user_id %s: %w", userID, err)
	}
	list := List{RevokesAt: calculateRevocationTime(premiumUntil, s.now())}
	for _, row := range rows {
		list.Shares = append(list.Shares, Share(row))
	}
	return list, nil
}

// RevokeShare is idempotent and needs no premium. The snapshot is deleted with the last share.
func (s *Service) RevokeShare(ctx context.Context, userID, shareID uuid.UUID) error {
	return s.runWithOwnerLock(ctx, userID, func(queries *db.Queries) error {
		if err := queries.DeleteShare(ctx, db.DeleteShareParams{ID: shareID, UserID: userID}); err != nil {
			return fmt.Errorf("delete share_id %s: %w", shareID, err)
		}
		return queries.DeleteUnusedShareSnapshot(ctx, userID)
	})
}

func calculateRevocationTime(premiumUntil *time.Time, now time.Time) *time.Time {
	if premiumUntil == nil {
		return &now
	}
	if premiumUntil.After(now) {
		return nil
	}
	return new(premiumUntil.Add(maxPauseDuration))
}

// hashToken needs no key or salt, because a token has 125 random bits.
func hashToken(token string) []byte {
	digest := sha256.Sum256([]byte(token))
	return digest[:]
}
