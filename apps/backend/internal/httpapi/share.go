package httpapi

import (
	"context"

	"tidelle/backend/internal/httpapi/oapi"
	"tidelle/backend/internal/share"
)

func (s *Server) ListShares(ctx context.Context, _ oapi.ListSharesRequestObject) (oapi.ListSharesResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	list, err := s.Shares.ListShares(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.ListShares200JSONResponse{Shares: mapSlice(list.Shares, toAPIShare), RevokesAt: list.RevokesAt}, nil
}

func (s *Server) CreateShare(ctx context.Context, request oapi.CreateShareRequestObject) (oapi.CreateShareResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	createdShare, token, err := s.Shares.CreateShare(ctx, caller.UserID, request.Body.Label, toShareSnapshot(request.Body.Snapshot))
	if err != nil {
		return nil, err
	}
	return oapi.CreateShare201JSONResponse{Share: toAPIShare(createdShare), URL: s.Config.PublicURL + "/v/" + token}, nil
}

func (s *Server) RevokeShare(ctx context.Context, request oapi.RevokeShareRequestObject) (oapi.RevokeShareResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.RevokeShare204Response{}, s.Shares.RevokeShare(ctx, caller.UserID, request.ID)
}

func (s *Server) SaveShareSnapshot(ctx context.Context, request oapi.SaveShareSnapshotRequestObject) (oapi.SaveShareSnapshotResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.SaveShareSnapshot204Response{}, s.Shares.SaveSnapshot(ctx, caller.UserID, toShareSnapshot(*request.Body))
}

func toAPIShare(source share.Share) oapi.Share {
	return oapi.Share{ID: source.ID, Label: source.Label, CreatedAt: source.CreatedAt}
}

func toShareSnapshot(source oapi.ShareSnapshot) share.Snapshot {
	snapshot := share.Snapshot{SyncCursor: source.SyncCursor, TimeZone: source.TimeZone}
	if source.Prediction == nil {
		return snapshot
	}
	snapshot.Prediction = &share.Prediction{
		PhaseRanges:     mapSlice(source.Prediction.PhaseRanges, toSharePhaseRange),
		NextPeriodStart: source.Prediction.NextPeriodStart,
	}
	if fertileWindow := source.Prediction.FertileWindow; fertileWindow != nil {
		snapshot.Prediction.FertileWindow = new(toShareDateRange(*fertileWindow))
	}
	return snapshot
}

func toSharePhaseRange(source oapi.SharedPhaseRange) share.PhaseRange {
	return share.PhaseRange{Phase: string(source.Phase), Dates: toShareDateRange(source.Dates)}
}

func toShareDateRange(source oapi.DateRange) share.DateRange {
	return share.DateRange{StartDate: source.StartDate, EndDate: source.EndDate}
}
