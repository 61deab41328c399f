package account_test

import (
	"bytes"
	"fmt"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

const (
	testEmail     = "maya@example.com"
	incorrectCode = "xxxxxxxx"
)

func submitCode(server *apitest.Server, code string) apitest.Response {
	return server.NewAnonymousClient().Post("/auth/email/verify", oapi.EmailCredentials{Email: testEmail, Code: code})
}

func TestSignInNormalizesEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignIn(testEmail)
	credentials := oapi.EmailCredentials{Email: " Maya@Example.com ", Code: server.RequestCode(testEmail)}

	session := apitest.Decode[oapi.Session](server.NewAnonymousClient().Post("/auth/email/verify", credentials))

	require.Equal(t, user.UserID, session.Account.ID)
}

func TestCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(testEmail)
	submitCode(server, code).RequireStatus(http.StatusOK)

	submitCode(server, code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(testEmail)

	server.AdvanceTime(10 * time.Minute)

	submitCode(server, code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestCodeExpiresAfterFiveFailedAttempts(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(testEmail)

	for range 5 {
		submitCode(server, incorrectCode).RequireError(http.StatusBadRequest, "code_incorrect")
	}

	submitCode(server, code).RequireError(http.StatusBadRequest, "code_expired")
}

func TestParallelAttemptsCompareAtMostFiveCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(testEmail)
	var comparisonCount atomic.Int32
	var group sync.WaitGroup

	for range 15 {
		group.Go(func() {
			if bytes.Contains(submitCode(server, incorrectCode).Body, []byte("code_incorrect")) {
				comparisonCount.Add(1)
			}
		})
	}
	group.Wait()

	require.EqualValues(t, 5, comparisonCount.Load())
}

func TestTwentyDailyFailuresBlockTheAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 4 {
		server.RequestCode(testEmail)
		for range 5 {
			submitCode(server, incorrectCode)
		}
	}

	submitCode(server, server.RequestCode(testEmail)).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSixthCodeRequestReturnsRetryAfter(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.RequestCode(testEmail)
	}

	response := server.NewAnonymousClient().Post("/auth/email/code", oapi.EmailCodeRequest{Email: testEmail})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
	require.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestIPLimitIgnoresUntrustedForwardedHeader(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for index := range 60 {
		server.RequestCode(fmt.Sprintf("user%d@example.com", index))
	}

	response := server.NewAnonymousClient().Send(http.MethodPost, "/auth/email/code",
		oapi.EmailCodeRequest{Email: testEmail}, map[string]string{"X-Forwarded-For": "127.0.0.2"})

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestCodeRequestRejectsMalformedAddresses(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	for _, email := range []string{"", "maya", "Maya <maya@example.com>", "maya@example.com\r\nBcc: x@example.com"} {
		client.Post("/auth/email/code", oapi.EmailCodeRequest{Email: email}).RequireError(http.StatusBadRequest, "invalid_email")
	}
}
