package httpapi

import (
	"context"
	"errors"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/httpapi/oapi"
)

var errDatabaseUnavailable = apperror.New(apperror.Unavailable, "database_unavailable", "PostgreSQL is unreachable")

func (s *Server) GetLiveness(context.Context, oapi.GetLivenessRequestObject) (oapi.GetLivenessResponseObject, error) {
	return oapi.GetLiveness204Response{}, nil
}

func (s *Server) GetReadiness(ctx context.Context, _ oapi.GetReadinessRequestObject) (oapi.GetReadinessResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	if err := s.PingDatabase(ctx); err != nil {
		return nil, errors.Join(errDatabaseUnavailable, err)
	}
	return oapi.GetReadiness204Response{}, nil
}
