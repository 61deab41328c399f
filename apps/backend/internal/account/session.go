package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionRefreshInterval limits writes of last_used_at.
	sessionRefreshInterval = time.Hour
)

var (
	errUnauthenticated = apperror.New(apperror.Unauthenticated, "unauthenticated", "bearer token is missing, invalid or revoked")
	errAccountDeleted  = apperror.New(apperror.Unauthenticated, "account_deleted", "bearer token belongs to a deleted account")
)

// Session is the result of a sign-in.
type Session struct {
	Token   string
	Account Account
}

// Principal identifies an authenticated caller.
type Principal struct {
	UserID    uuid.UUID `json:"uid"`
	SessionID uuid.UUID `json:"sid"`
}

// sessionClaims has no exp claim: the sessions row decides validity.
type sessionClaims struct {
	jwt.RegisteredClaims
	Principal
}

// CreateSession issues a token for a user whose identity the caller has verified.
func (s *Service) CreateSession(ctx context.Context, user db.User) (Session, error) {
	sessionID, err := s.queries.CreateSession(ctx, db.CreateSessionParams{UserID: user.ID, LastUsedAt: s.now()})
	if err != nil {
		return Session{}, fmt.Errorf("create session for user_id %s: %w", user.ID, err)
	}
	claims := sessionClaims{Principal: Principal{UserID: user.ID, SessionID: sessionID}}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.keyring.SigningKey)
	if err != nil {
		return Session{}, fmt.Errorf("sign session token: %w", err)
	}
	return Session{Token: token, Account: toAccount(user)}, nil
}

// Authenticate verifies token and extends its session.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	var claims sessionClaims
	getKey := func(*jwt.Token) (any, error) { return s.keyring.SigningKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{"HS256"})); err != nil {
		return Principal{}, errUnauthenticated
	}
	session, err := s.queries.GetSession(ctx, claims.SessionID)
	if errors.Is(err, pgx.ErrNoRows) {
		return Principal{}, s.classifyMissingSession(ctx, claims.UserID)
	}
	if err != nil {
		return Principal{}, fmt.Errorf("get session: %w", err)
	}
	idleDuration := s.now().Sub(session.LastUsedAt)
	if idleDuration > sessionIdleTimeout {
		return Principal{}, errUnauthenticated
	}
	if idleDuration > sessionRefreshInterval {
		err := s.queries.UpdateSessionLastUsedAt(ctx, db.UpdateSessionLastUsedAtParams{ID: session.ID, LastUsedAt: s.now()})
		if err != nil {
			return Principal{}, fmt.Errorf("extend session: %w", err)
		}
	}
	return claims.Principal, nil
}

func (s *Service) classifyMissingSession(ctx context.Context, userID uuid.UUID) error {
	isDeleted, err := s.queries.HasUserTombstone(ctx, userID)
	if err != nil {
		return fmt.Errorf("read tombstone of user_id %s: %w", userID, err)
	}
	if isDeleted {
		return errAccountDeleted
	}
	return errUnauthenticated
}

// RevokeSession invalidates the token of sessionID.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.queries.DeleteSession(ctx, sessionID)
}

// RevokeAllSessions invalidates every token of userID.
func (s *Service) RevokeAllSessions(ctx context.Context, userID uuid.UUID) error {
	return s.queries.DeleteUserSessions(ctx, userID)
}
