// Package secrets derives purpose-specific keys from SECRET_KEY.
package secrets

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
)

// Keyring signs, hashes and encrypts with independent keys.
type Keyring struct {
	// SigningKey signs session tokens.
	SigningKey []byte
	hashKey    []byte
	aead       cipher.AEAD
}

// NewKeyring derives every key from secretKey.
func NewKeyring(secretKey string) (*Keyring, error) {
	block, err := aes.NewCipher(computeHMAC([]byte(secretKey), "encryption"))
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM cipher: %w", err)
	}
	return &Keyring{
		SigningKey: computeHMAC([]byte(secretKey), "signing"),
		hashKey:    computeHMAC([]byte(secretKey), "hashing"),
		aead:       aead,
	}, nil
}

// Hash returns the hexadecimal HMAC-SHA256 of value.
func (k *Keyring) Hash(value string) string {
	return hex.EncodeToString(computeHMAC(k.hashKey, value))
}

// Encrypt returns the AES-GCM ciphertext of plaintext, prefixed with its nonce.
func (k *Keyring) Encrypt(plaintext string) []byte {
	return k.aead.Seal(nil, nil, []byte(plaintext), nil)
}

// Decrypt reverses Encrypt.
func (k *Keyring) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := k.aead.Open(nil, nil, ciphertext, nil)
	return string(plaintext), err
}

func computeHMAC(key []byte, message string) []byte {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
