package httpapi

import (
	"context"

	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) GetSupportContact(context.Context, oapi.GetSupportContactRequestObject) (oapi.GetSupportContactResponseObject, error) {
	return oapi.GetSupportContact200JSONResponse{Email: s.Config.ContactEmail}, nil
}

func (s *Server) GetCircleMembership(ctx context.Context, _ oapi.GetCircleMembershipRequestObject) (oapi.GetCircleMembershipResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	membership, err := s.Circle.GetMembership(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.GetCircleMembership200JSONResponse{RulesAccepted: membership.RulesAccepted, SuspendedUntil: membership.SuspendedUntil}, nil
}

func (s *Server) AcceptCircleRules(ctx context.Context, _ oapi.AcceptCircleRulesRequestObject) (oapi.AcceptCircleRulesResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.AcceptCircleRules204Response{}, s.Circle.AcceptRules(ctx, caller.UserID)
}

func (s *Server) BlockPostAuthor(ctx context.Context, request oapi.BlockPostAuthorRequestObject) (oapi.BlockPostAuthorResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.BlockPostAuthor204Response{}, s.Circle.BlockAuthor(ctx, caller.UserID, request.ID)
}

func (s *Server) ListBlocks(ctx context.Context, _ oapi.ListBlocksRequestObject) (oapi.ListBlocksResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	blocks, err := s.Circle.ListBlocks(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.ListBlocks200JSONResponse{Blocks: mapSlice(blocks, toAPIBlock)}, nil
}

func (s *Server) DeleteBlock(ctx context.Context, request oapi.DeleteBlockRequestObject) (oapi.DeleteBlockResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.DeleteBlock204Response{}, s.Circle.DeleteBlock(ctx, caller.UserID, request.ID)
}

func toAPIBlock(block circle.Block) oapi.Block {
	return oapi.Block{ID: block.ID, AuthorName: block.AuthorName, Group: oapi.GroupSlug(block.Group), CreatedAt: block.CreatedAt}
}
