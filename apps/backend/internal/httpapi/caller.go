package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"tidelle/backend/internal/account"
)

const principalKey = "principal"

// requestCaller describes the sender of a request. Principal is zero on public routes.
type requestCaller struct {
	account.Principal
	IP string
}

// unwrapContext returns the request's context and caller. Handlers receive the pooled
// *gin.Context, which reports no cancellation and must not be passed to a service.
func unwrapContext(ctx context.Context) (context.Context, requestCaller) {
	c := ctx.(*gin.Context)
	principal, _ := c.Value(principalKey).(account.Principal)
	return c.Request.Context(), requestCaller{Principal: principal, IP: c.ClientIP()}
}
