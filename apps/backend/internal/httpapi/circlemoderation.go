package httpapi

import (
	"context"

	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) ReportPost(ctx context.Context, request oapi.ReportPostRequestObject) (oapi.ReportPostResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.ReportPost204Response{}, s.Circle.ReportPost(ctx, caller.UserID, request.ID, string(request.Body.Reason))
}

func (s *Server) ListReportedPosts(ctx context.Context, request oapi.ListReportedPostsRequestObject) (oapi.ListReportedPostsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	isRemoved := request.Params.Removed != nil && *request.Params.Removed
	posts, err := s.Circle.ListReportedPosts(ctx, caller.UserID, isRemoved)
	if err != nil {
		return nil, err
	}
	return oapi.ListReportedPosts200JSONResponse{Posts: mapSlice(posts, toAPIReportedPost)}, nil
}

func (s *Server) ModeratePost(ctx context.Context, request oapi.ModeratePostRequestObject) (oapi.ModeratePostResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.ModeratePost204Response{}, s.Circle.ModeratePost(ctx, caller.UserID, request.ID, string(request.Body.Action))
}

func toAPIReportedPost(post circle.ReportedPost) oapi.ReportedPost {
	reasons := mapSlice(post.Reasons, func(reason string) oapi.ReportReason { return oapi.ReportReason(reason) })
	return oapi.ReportedPost{
		ID: post.ID, Group: oapi.GroupSlug(post.Group), Body: post.Body, IsReply: post.IsReply,
		IsHidden: post.IsHidden, Reasons: reasons, CreatedAt: post.CreatedAt,
	}
}
