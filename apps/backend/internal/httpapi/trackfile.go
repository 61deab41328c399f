package httpapi

import (
	"fmt"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
)

// trackWriteTimeout replaces the server's WriteTimeout. It allows a 6 MB file at 80 kbit/s.
const trackWriteTimeout = 10 * time.Minute

func (s *Server) serveTrackFile(c *gin.Context) {
	ctx, caller := unwrapContext(c)
	track, file, err := s.Media.OpenTrack(ctx, caller.UserID, c.Param("id"))
	if err != nil {
		writeError(c, err)
		return
	}
	defer file.Close()

	if err := http.NewResponseController(c.Writer).SetWriteDeadline(time.Now().Add(trackWriteTimeout)); err != nil {
		writeError(c, fmt.Errorf("extend write deadline for track id %q: %w", track.ID, err))
		return
	}
	c.Header("Content-Type", track.ContentType)
	c.Header("ETag", strconv.Quote(track.Version))
	// Revalidation repeats the premium check.
	c.Header("Cache-Control", "private, no-cache")
	http.ServeContent(c.Writer, c.Request, "", time.Time{}, file)
}
