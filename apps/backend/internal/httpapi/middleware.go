package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
)

const (
	maxBodyBytes     = 64 << 10
	maxPushBodyBytes = 1 << 20
)

// logRequest logs the route template, never the URL: paths and queries can contain secrets.
func (s *Server) logRequest(c *gin.Context) {
	startTime := time.Now()
	requestID := uuid.NewString()
	c.Header("X-Request-Id", requestID)
	c.Next()

	level := slog.LevelInfo
	attributes := []slog.Attr{
		slog.String("request_id", requestID),
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
	}
	if lastError := c.Errors.Last(); lastError != nil {
		attributes = append(attributes, slog.String("error_code", toAppError(lastError.Err).Code))
		if c.Writer.Status() >= http.StatusInternalServerError {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
	}
	s.Logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

// recoverPanic replaces gin.Recovery, which logs request headers.
func recoverPanic(c *gin.Context) {
	defer func() {
		if value := recover(); value != nil {
			writeError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}
	}()
	c.Next()
}

func setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Referrer-Policy", "no-referrer")
}

func limitRequestBody(c *gin.Context) {
	limit := int64(maxBodyBytes)
	if c.FullPath() == "/sync/push" {
		limit = maxPushBodyBytes
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)
}

// shouldCompress selects pull pages, the only large JSON responses.
func shouldCompress(c *gin.Context) bool {
	return c.FullPath() == "/sync/pull" && strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}

func (s *Server) authenticateRequest(c *gin.Context) {
	if c.FullPath() == "" || publicRoutes[c.Request.Method+" "+c.FullPath()] {
		return
	}
	token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
	principal, err := s.Accounts.Authenticate(c.Request.Context(), token)
	if err != nil {
		writeError(c, err)
		return
	}
	c.Set(principalKey, principal)
}
