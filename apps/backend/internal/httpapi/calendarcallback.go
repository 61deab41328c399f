package httpapi

import "github.com/gin-gonic/gin"

func (s *Server) serveCalendarCallback(c *gin.Context) { writeError(c, errRouteNotFound) }
