package httpapi

import (
	"context"

	"tidelle/backend/internal/account"
	"tidelle/backend/internal/httpapi/oapi"
)

func (s *Server) RequestEmailCode(ctx context.Context, request oapi.RequestEmailCodeRequestObject) (oapi.RequestEmailCodeResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.RequestEmailCode204Response{}, s.Accounts.RequestEmailCode(ctx, request.Body.Email, caller.IP)
}

func (s *Server) SignInWithEmail(ctx context.Context, request oapi.SignInWithEmailRequestObject) (oapi.SignInWithEmailResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	session, err := s.Accounts.SignInWithEmail(ctx, request.Body.Email, request.Body.Code, caller.IP)
	if err != nil {
		return nil, err
	}
	return oapi.SignInWithEmail200JSONResponse{Token: session.Token, Account: toAPIAccount(session.Account)}, nil
}

func (s *Server) CreateAppleNonce(ctx context.Context, _ oapi.CreateAppleNonceRequestObject) (oapi.CreateAppleNonceResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	nonce, err := s.Accounts.CreateAppleNonce(ctx, caller.IP)
	return oapi.CreateAppleNonce200JSONResponse{Nonce: nonce}, err
}

func (s *Server) SignInWithApple(ctx context.Context, request oapi.SignInWithAppleRequestObject) (oapi.SignInWithAppleResponseObject, error) {
	ctx, _ = unwrapContext(ctx)
	session, err := s.Accounts.SignInWithApple(ctx, account.AppleCredentials{
		IdentityToken: request.Body.IdentityToken, AuthorizationCode: request.Body.AuthorizationCode, GivenName: request.Body.GivenName,
	})
	if err != nil {
		return nil, err
	}
	return oapi.SignInWithApple200JSONResponse{Token: session.Token, Account: toAPIAccount(session.Account)}, nil
}

func (s *Server) RevokeSession(ctx context.Context, _ oapi.RevokeSessionRequestObject) (oapi.RevokeSessionResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.RevokeSession204Response{}, s.Accounts.RevokeSession(ctx, caller.SessionID)
}

func (s *Server) RevokeAllSessions(ctx context.Context, _ oapi.RevokeAllSessionsRequestObject) (oapi.RevokeAllSessionsResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.RevokeAllSessions204Response{}, s.Accounts.RevokeAllSessions(ctx, caller.UserID)
}

func (s *Server) GetAccount(ctx context.Context, _ oapi.GetAccountRequestObject) (oapi.GetAccountResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	userAccount, err := s.Accounts.GetAccount(ctx, caller.UserID)
	if err != nil {
		return nil, err
	}
	return oapi.GetAccount200JSONResponse(toAPIAccount(userAccount)), nil
}

func (s *Server) UpdateAccount(ctx context.Context, request oapi.UpdateAccountRequestObject) (oapi.UpdateAccountResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	userAccount, err := s.Accounts.UpdateDisplayName(ctx, caller.UserID, request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return oapi.UpdateAccount200JSONResponse(toAPIAccount(userAccount)), nil
}

func (s *Server) AddAccountEmail(ctx context.Context, request oapi.AddAccountEmailRequestObject) (oapi.AddAccountEmailResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	userAccount, err := s.Accounts.AddEmail(ctx, caller.UserID, request.Body.Email, request.Body.Code, caller.IP)
	if err != nil {
		return nil, err
	}
	return oapi.AddAccountEmail200JSONResponse(toAPIAccount(userAccount)), nil
}

func (s *Server) DeleteAccount(ctx context.Context, _ oapi.DeleteAccountRequestObject) (oapi.DeleteAccountResponseObject, error) {
	ctx, caller := unwrapContext(ctx)
	return oapi.DeleteAccount204Response{}, s.Accounts.DeleteAccount(ctx, caller.UserID)
}

func toAPIAccount(source account.Account) oapi.Account {
	return oapi.Account{ID: source.ID, Email: source.Email, DisplayName: source.DisplayName, IsModerator: source.IsModerator}
}
