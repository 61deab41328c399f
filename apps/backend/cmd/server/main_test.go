package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"regexp"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"tidelle/backend/internal/apitest"
	"tidelle/backend/internal/httpapi/oapi"
)

const (
	childProcessVariable = "TIDELLE_TEST_RUN_MAIN"
	waitTimeout          = time.Minute
	pollInterval         = 20 * time.Millisecond
)

// TestMain lets a test run the production entry point as a child process.
func TestMain(m *testing.M) {
	if os.Getenv(childProcessVariable) != "" {
		main()
		return
	}
	m.Run()
}

type serverProcess struct {
	t           *testing.T
	address     string
	databaseURL string
	environment []string
	token       string
	command     *exec.Cmd
}

// startSignedInServer starts the server and signs in with a code received over SMTP.
func startSignedInServer(t *testing.T) *serverProcess {
	smtpConfig, messages := apitest.StartSMTPServer(t)
	databaseURL := apitest.CreateDatabase(t)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	server := &serverProcess{t: t, address: listener.Addr().String(), databaseURL: databaseURL}
	server.environment = []string{
		childProcessVariable + "=1",
		"LISTEN_ADDRESS=" + server.address,
		"DATABASE_URL=" + databaseURL,
		"PUBLIC_URL=https://tidelle.example",
		"SECRET_KEY=" + uuid.NewString(),
		"CONTACT_EMAIL=support@tidelle.example",
		"MEDIA_DIRECTORY=" + t.TempDir(),
		"SMTP_HOST=" + smtpConfig.Host,
		fmt.Sprintf("SMTP_PORT=%d", smtpConfig.Port),
		"SMTP_SECURITY=none",
		"SMTP_FROM=" + smtpConfig.From,
	}
	server.start()

	const email = "maya@example.com"
	require.NoError(t, server.sendRequest(http.MethodPost, "/auth/email/code", oapi.EmailCodeRequest{Email: email}, nil))
	code := regexp.MustCompile(`code is (\d{8})`).FindStringSubmatch(<-messages)[1]
	var session oapi.Session
	require.NoError(t, server.sendRequest(http.MethodPost, "/auth/email/verify", oapi.EmailCredentials{Email: email, Code: code}, &session))
	server.token = session.Token
	return server
}

func (s *serverProcess) start() {
	command := exec.CommandContext(s.t.Context(), os.Args[0])
	command.Env = s.environment
	require.NoError(s.t, command.Start())
	s.t.Cleanup(func() { _ = command.Wait() })
	s.command = command
	require.Eventually(s.t, func() bool { return s.sendRequest(http.MethodGet, "/health/ready", nil, nil) == nil }, waitTimeout, pollInterval)
}

func (s *serverProcess) sendRequest(method, path string, body, result any) error {
	requestBody, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, "http://"+s.address+path, bytes.NewReader(requestBody))
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+s.token)
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusBadRequest {
		return fmt.Errorf("%s %s returned status %d", method, path, response.StatusCode)
	}
	if result == nil {
		return nil
	}
	return json.NewDecoder(response.Body).Decode(result)
}

// requireNoLostRecord pushes records with retries, as the app does, and calls injectFault midway.
func (s *serverProcess) requireNoLostRecord(injectFault func()) {
	const recordCount = 100
	acknowledgedIDs := make(chan string, recordCount)
	go func() {
		defer close(acknowledgedIDs)
		deadline := time.Now().Add(waitTimeout)
		for range recordCount {
			record := oapi.SyncRecord{Entity: oapi.SyncEntityHabit, ID: uuid.NewString(), UpdatedAt: 1, MutationID: uuid.New()}
			for s.sendRequest(http.MethodPost, "/sync/push", oapi.PushBatch{Records: []oapi.SyncRecord{record}}, nil) != nil {
				if time.Now().After(deadline) {
					return
				}
				time.Sleep(pollInterval)
			}
			acknowledgedIDs <- record.ID
		}
	}()
	var expectedIDs, storedIDs []string
	for id := range acknowledgedIDs {
		if expectedIDs = append(expectedIDs, id); len(expectedIDs) == recordCount/4 {
			injectFault()
		}
	}

	var page oapi.PullPage
	require.Eventually(s.t, func() bool { return s.sendRequest(http.MethodGet, "/sync/pull", nil, &page) == nil }, waitTimeout, pollInterval)
	for _, record := range page.Records {
		storedIDs = append(storedIDs, record.ID)
	}
	require.Len(s.t, expectedIDs, recordCount)
	require.Equal(s.t, expectedIDs, storedIDs)
}

func TestEmailSignInWorksThroughSMTP(t *testing.T) {
	server := startSignedInServer(t)

	require.NoError(t, server.sendRequest(http.MethodGet, "/account", nil, nil))
}

func TestSIGTERMExitsWithStatusZero(t *testing.T) {
	server := startSignedInServer(t)

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	require.NoError(t, server.command.Wait())
}

func TestKillingTheServerLosesNoAcknowledgedRecord(t *testing.T) {
	server := startSignedInServer(t)

	server.requireNoLostRecord(func() {
		require.NoError(t, server.command.Process.Kill())
		require.Error(t, server.command.Wait())
		server.start()
	})
}

func TestTerminatingDatabaseConnectionsLosesNoAcknowledgedRecord(t *testing.T) {
	server := startSignedInServer(t)
	connection, err := pgx.Connect(t.Context(), server.databaseURL)
	require.NoError(t, err)
	defer connection.Close(t.Context())

	server.requireNoLostRecord(func() {
		_, err := connection.Exec(t.Context(),
			"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()")
		require.NoError(t, err)
	})
}
