package httpapi

import (
	"context"

	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) ListGroupPosts(ctx context.Context, request oapi.ListGroupPostsRequestObject) (oapi.ListGroupPostsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	page, err := s.Circle.ListFeed(ctx, caller.UserID, string(request.Slug), request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return oapi.ListGroupPosts200JSONResponse(toAPIPostPage(page)), nil
}

func (s *Server) ListReplies(ctx context.Context, request oapi.ListRepliesRequestObject) (oapi.ListRepliesResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	page, err := s.Circle.ListReplies(ctx, caller.UserID, request.ID, request.Params.Cursor)
	if err != nil {
		return nil, err
	}
	return oapi.ListReplies200JSONResponse(toAPIPostPage(page)), nil
}

func (s *Server) GetPost(ctx context.Context, request oapi.GetPostRequestObject) (oapi.GetPostResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	post, err := s.Circle.GetPost(ctx, caller.UserID, request.ID)
	if err != nil {
		return nil, err
	}
	return oapi.GetPost200JSONResponse(toAPIPost(post)), nil
}

func (s *Server) CreatePost(ctx context.Context, request oapi.CreatePostRequestObject) (oapi.CreatePostResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	body := request.Body
	post, err := s.Circle.CreatePost(ctx, caller.UserID, circle.NewPost{
		Group: string(body.Group), ParentID: body.ParentID, Body: body.Body, IsAnonymous: body.IsAnonymous, IdempotencyKey: body.IdempotencyKey,
	})
	if err != nil {
		return nil, err
	}
	return oapi.CreatePost201JSONResponse(toAPIPost(post)), nil
}

func (s *Server) DeletePost(ctx context.Context, request oapi.DeletePostRequestObject) (oapi.DeletePostResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.DeletePost204Response{}, s.Circle.DeletePost(ctx, caller.UserID, request.ID)
}

func (s *Server) ListOwnPosts(ctx context.Context, _ oapi.ListOwnPostsRequestObject) (oapi.ListOwnPostsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	posts, err := s.Circle.ListOwnPosts(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.ListOwnPosts200JSONResponse{Posts: mapSlice(posts, toAPIOwnPost)}, nil
}

func toAPIPostPage(page circle.Page) oapi.PostPage {
	return oapi.PostPage{Posts: mapSlice(page.Posts, toAPIPost), NextCursor: page.NextCursor}
}

func toAPIPost(post circle.Post) oapi.Post {
	return oapi.Post{
		ID: post.ID, Group: oapi.GroupSlug(post.Group), ParentID: post.ParentID, AuthorName: post.AuthorName, Body: post.Body,
		IsMine: post.IsMine, IsDeleted: post.IsDeleted, ReplyCount: post.ReplyCount, CreatedAt: post.CreatedAt,
	}
}

func toAPIOwnPost(post circle.OwnPost) oapi.OwnPost {
	return oapi.OwnPost{
		ID: post.ID, Group: oapi.GroupSlug(post.Group), ParentID: post.ParentID, Body: post.Body,
		IsAnonymous: post.IsAnonymous, IsHidden: post.IsHidden, CreatedAt: post.CreatedAt,
	}
}
