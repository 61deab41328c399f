// Package fakemail records sign-in codes instead of mailing them.
package fakemail

import (
	"context"
	"fmt"
	"io"
	"sync"
)

// Mailer implements account.Mailer.
type Mailer struct {
	output      io.Writer
	mutex       sync.Mutex
	codeByEmail map[string]string
}

// NewMailer returns a Mailer that also prints each code to output.
func NewMailer(output io.Writer) *Mailer {
	return &Mailer{output: output, codeByEmail: map[string]string{}}
}

// SendSignInCode records and prints code.
func (m *Mailer) SendSignInCode(_ context.Context, email, code string) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.codeByEmail[email] = code
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", email, code)
	return err
}

// GetLastCode returns the newest code for email, or an empty string.
func (m *Mailer) GetLastCode(email string) string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.codeByEmail[email]
}
