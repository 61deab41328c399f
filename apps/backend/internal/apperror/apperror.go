// Package apperror defines errors that are safe to return to a client.
package apperror

import "time"

// Kind classifies an error. The HTTP layer maps each kind to one status.
type Kind int

// The error kinds.
const (
	Invalid Kind = iota
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
	Internal
)

// Error carries a stable code. Message must not contain personal data or secrets.
type Error struct {
	Kind       Kind
	Code       string
	Message    string
	RetryAfter time.Duration
}

// New returns an Error without a retry delay.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewRateLimited returns the error for an exceeded limit that resets after retryAfter.
func NewRateLimited(retryAfter time.Duration) *Error {
	return &Error{Kind: RateLimited, Code: "rate_limited", Message: "rate limit exceeded", RetryAfter: retryAfter}
}

func (e *Error) Error() string { return e.Code + ": " + e.Message }
