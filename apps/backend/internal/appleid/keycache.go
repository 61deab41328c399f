package appleid

import (
	"context"
	"crypto/rsa"
	"errors"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/lestrrat-go/jwx/v3/jwk"

	"tidelle/backend/internal/clock"
)

const (
	// minFetchInterval stops forged key ids from causing a request each.
	minFetchInterval = time.Minute
	// maxKeySetAge limits how long a key that Apple withdrew stays trusted.
	maxKeySetAge = 24 * time.Hour
)

var errKeysUnavailable = errors.New("fetch Apple's public keys")

// keyCache holds the last key set that was fetched successfully.
type keyCache struct {
	url        string
	httpClient *http.Client
	now        clock.Clock

	mutex       sync.Mutex
	keys        map[string]*rsa.PublicKey
	fetchedAt   time.Time
	attemptedAt time.Time
	fetchErr    error
}

// getKey wraps errKeysUnavailable when keyID is not cached and the last fetch failed.
func (c *keyCache) getKey(ctx context.Context, keyID string) (*rsa.PublicKey, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()

	now := c.now()
	needsFetch := c.keys[keyID] == nil || now.Sub(c.fetchedAt) >= maxKeySetAge
	if needsFetch && now.Sub(c.attemptedAt) >= minFetchInterval {
		// The result is shared, so one caller's cancellation must not count as an outage.
		keys, err := c.fetchKeys(context.WithoutCancel(ctx))
		c.attemptedAt, c.fetchErr = now, err
		if err == nil {
			c.keys, c.fetchedAt = keys, now
		}
	}
	if key := c.keys[keyID]; key != nil {
		return key, nil
	}
	if c.fetchErr != nil {
		return nil, fmt.Errorf("%w: %w", errKeysUnavailable, c.fetchErr)
	}
	return nil, errors.New("kid is not in Apple's key set")
}

func (c *keyCache) fetchKeys(ctx context.Context) (map[string]*rsa.PublicKey, error) {
	keySet, err := jwk.Fetch(ctx, c.url, jwk.WithHTTPClient(c.httpClient))
	if err != nil {
		return nil, err
	}
	keys := map[string]*rsa.PublicKey{}
	for index := range keySet.Len() {
		key, _ := keySet.Key(index)
		var publicKey rsa.PublicKey
		// A key of another type cannot verify an RS256 signature and is skipped.
		if keyID, hasKeyID := key.KeyID(); hasKeyID && jwk.Export(key, &publicKey) == nil {
			keys[keyID] = &publicKey
		}
	}
	if len(keys) == 0 {
		return nil, errors.New("key set has no RSA key")
	}
	return keys, nil
}
