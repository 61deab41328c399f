package httpapi

import "github.com/gin-gonic/gin"

func (s *Server) serveFeedSocket(c *gin.Context) { writeError(c, errRouteNotFound) }
