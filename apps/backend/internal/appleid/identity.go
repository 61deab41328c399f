package appleid

import (
	"context"
	"errors"

	"github.com/golang-jwt/jwt/v5"
)

// Identity is the verified content of an identity token.
type Identity struct {
	Subject string
	Nonce   string
	// Email can be empty.
	Email           string
	IsEmailVerified bool
	IsRelayEmail    bool
}

// booleanClaim decodes a claim that Apple sends as either a boolean or a string.
type booleanClaim bool

func (b *booleanClaim) UnmarshalJSON(data []byte) error {
	*b = string(data) == `true` || string(data) == `"true"`
	return nil
}

type identityClaims struct {
	jwt.RegisteredClaims
	Nonce          string       `json:"nonce"`
	Email          string       `json:"email"`
	EmailVerified  booleanClaim `json:"email_verified"`
	IsPrivateEmail booleanClaim `json:"is_private_email"`
}

// VerifyIdentityToken checks the signature, issuer, audience and expiry. The caller checks the nonce.
func (c *Client) VerifyIdentityToken(ctx context.Context, identityToken string) (Identity, error) {
	getKey := func(token *jwt.Token) (any, error) {
		keyID, _ := token.Header["kid"].(string)
		return c.publicKeys.getKey(ctx, keyID)
	}
	var claims identityClaims
	_, err := jwt.ParseWithClaims(identityToken, &claims, getKey,
		jwt.WithValidMethods([]string{"RS256"}),
		jwt.WithIssuer(issuer),
		jwt.WithAudience(c.config.ClientID),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(c.now),
	)
	if errors.Is(err, errKeysUnavailable) {
		return Identity{}, err
	}
	if err != nil || claims.Subject == "" {
		return Identity{}, ErrInvalidCredentials
	}
	return Identity{
		Subject:         claims.Subject,
		Nonce:           claims.Nonce,
		Email:           claims.Email,
		IsEmailVerified: bool(claims.EmailVerified),
		IsRelayEmail:    bool(claims.IsPrivateEmail),
	}, nil
}
