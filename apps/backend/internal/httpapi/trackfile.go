package httpapi

import "github.com/gin-gonic/gin"

func (s *Server) serveTrackFile(c *gin.Context) { writeError(c, errRouteNotFound) }
