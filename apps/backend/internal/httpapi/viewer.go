package httpapi

import "github.com/gin-gonic/gin"

func (s *Server) serveViewerPage(c *gin.Context) { writeError(c, errRouteNotFound) }
