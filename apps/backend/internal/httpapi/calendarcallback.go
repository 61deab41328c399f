package httpapi

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
)

// calendarReturnURL uses the scheme in the app's app.config.ts.
const calendarReturnURL = "tidelle://calendar-callback"

// serveCalendarCallback passes Google's response to the app. The browser has no session, so the
// app submits the code with its bearer token, which must belong to the user who began the flow.
func (s *Server) serveCalendarCallback(c *gin.Context) {
	query := url.Values{}
	for _, name := range []string{"state", "code", "error"} {
		if value := c.Query(name); value != "" {
			query.Set(name, value)
		}
	}
	c.Redirect(http.StatusFound, calendarReturnURL+"?"+query.Encode())
}
