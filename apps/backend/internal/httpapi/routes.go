// Package httpapi converts between HTTP and the service packages.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"tidelle/backend/internal/account"
	"tidelle/backend/internal/calendar"
	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/clock"
	"tidelle/backend/internal/config"
	"tidelle/backend/internal/datasync"
	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/media"
	"tidelle/backend/internal/share"
	"tidelle/backend/internal/subscription"
)

// publicRoutes need no bearer header. Every other route is denied without one.
var publicRoutes = map[string]bool{
	"GET /health/live":        true,
	"GET /health/ready":       true,
	"POST /auth/email/code":   true,
	"POST /auth/email/verify": true,
	"POST /auth/apple/nonce":  true,
	"POST /auth/apple":        true,
	"GET /support":            true,
	"GET /v/:token":           true,
	"GET /calendar/callback":  true,
	"GET /ws":                 true, // The first message carries the token.
}

// Server implements the operations of the OpenAPI contract.
type Server struct {
	Config        config.Config
	Logger        *slog.Logger
	Now           clock.Clock
	PingDatabase  func(context.Context) error
	Accounts      *account.Service
	Sync          *datasync.Service
	Subscriptions *subscription.Service
	Circle        *circle.Service
	Shares        *share.Service
	Calendar      *calendar.Service
	Media         *media.Service
}

// NewRouter returns the Gin engine with all middleware and routes.
func NewRouter(server *Server) (*gin.Engine, error) {
	if err := configureGin(); err != nil {
		return nil, err
	}
	router := gin.New()
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set TRUSTED_PROXIES %v: %w", server.Config.TrustedProxies, err)
	}
	router.Use(
		server.logRequest,
		gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(shouldCompress)),
		recoverPanic,
		setSecurityHeaders,
		limitRequestBody,
		server.authenticateRequest,
		validateURL,
	)
	router.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })

	handler := oapi.NewStrictHandlerWithOptions(server, nil, oapi.StrictGinServerOptions{
		RequestErrorHandlerFunc:  writeBindingError,
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	oapi.RegisterHandlersWithOptions(router, handler, oapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errInvalidParameter) },
	})
	router.GET("/ws", server.serveFeedSocket)
	router.GET("/v/:token", server.serveViewerPage)
	router.GET("/calendar/callback", server.serveCalendarCallback)
	router.GET("/tracks/:id/file", server.serveTrackFile)
	return router, nil
}
