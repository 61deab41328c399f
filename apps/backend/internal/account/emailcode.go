package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"strings"
	"time"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/postgres/db"
	"tidelle/backend/internal/ratelimit"
)

const (
	codeLifetime        = 10 * time.Minute
	codeValueCount      = 100_000_000
	maxCodeAttemptCount = 5
)

var (
	addressRequestLimit = ratelimit.Limit{Name: "code_request_address", MaxCount: 5, Window: 15 * time.Minute}
	ipRequestLimit      = ratelimit.Limit{Name: "code_request_ip", MaxCount: 60, Window: time.Hour}
	addressFailureLimit = ratelimit.Limit{Name: "code_failure_address", MaxCount: 20, Window: 24 * time.Hour}
	ipAttemptLimit      = ratelimit.Limit{Name: "code_attempt_ip", MaxCount: 200, Window: time.Hour}

	errInvalidEmail    = apperror.New(apperror.Invalid, "invalid_email", "email is not a valid address")
	errCodeIncorrect   = apperror.New(apperror.Invalid, "code_incorrect", "code does not match")
	errCodeExpired     = apperror.New(apperror.Invalid, "code_expired", "code is expired, used or out of attempts")
	errMailUnavailable = apperror.New(apperror.Unavailable, "mail_unavailable", "mail delivery failed")
)

// RequestEmailCode mails a new code to email and invalidates the previous one. It never reads
// the users table, so its result cannot reveal whether an account exists.
func (s *Service) RequestEmailCode(ctx context.Context, email, clientIP string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	emailHash := s.keyring.Hash(email)
	if err := s.limiter.Consume(ctx, ipRequestLimit, s.keyring.Hash(clientIP)); err != nil {
		return err
	}
	if err := s.limiter.Consume(ctx, addressRequestLimit, emailHash); err != nil {
		return err
	}
	codeValue, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return fmt.Errorf("generate email code: %w", err)
	}
	code := fmt.Sprintf("%08d", codeValue)
	err = s.queries.UpsertEmailCode(ctx, db.UpsertEmailCodeParams{
		EmailHash: emailHash, CodeHash: s.hashCode(email, code), ExpiresAt: s.now().Add(codeLifetime),
	})
	if err != nil {
		return fmt.Errorf("store email code: %w", err)
	}
	if err := s.mailer.SendSignInCode(ctx, email, code); err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	return nil
}

// SignInWithEmail consumes code and starts a session, creating the account on first use.
func (s *Service) SignInWithEmail(ctx context.Context, email, code, clientIP string) (Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return Session{}, err
	}
	if err := s.consumeEmailCode(ctx, email, code, clientIP); err != nil {
		return Session{}, err
	}
	user, err := s.queries.UpsertUserByEmail(ctx, db.UpsertUserByEmailParams{Email: &email, CreatedAt: s.now()})
	if err != nil {
		return Session{}, fmt.Errorf("upsert user: %w", err)
	}
	return s.CreateSession(ctx, user)
}

func (s *Service) consumeEmailCode(ctx context.Context, email, code, clientIP string) error {
	if err := s.limiter.Consume(ctx, ipAttemptLimit, s.keyring.Hash(clientIP)); err != nil {
		return err
	}
	emailHash := s.keyring.Hash(email)
	activeCodeCount, err := s.queries.ConsumeEmailCodeAttempt(ctx, db.ConsumeEmailCodeAttemptParams{
		EmailHash: emailHash, Now: s.now(), MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil {
		return fmt.Errorf("consume email code attempt: %w", err)
	}
	if activeCodeCount == 0 {
		return errCodeExpired
	}
	// The failure is counted before the comparison, so parallel attempts cannot exceed the limit.
	if err := s.limiter.Consume(ctx, addressFailureLimit, emailHash); err != nil {
		return err
	}
	matchCount, err := s.queries.DeleteMatchingEmailCode(ctx, db.DeleteMatchingEmailCodeParams{
		EmailHash: emailHash, CodeHash: s.hashCode(email, code),
	})
	if err != nil {
		return fmt.Errorf("delete email code: %w", err)
	}
	if matchCount == 0 {
		return errCodeIncorrect
	}
	return s.limiter.Release(ctx, addressFailureLimit, emailHash)
}

func (s *Service) hashCode(email, code string) string {
	return s.keyring.Hash(email + "\n" + code)
}

func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email {
		return "", errInvalidEmail
	}
	return email, nil
}
