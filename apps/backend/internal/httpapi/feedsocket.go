package httpapi

import (
	"context"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"tidelle/backend/internal/apperror"
	"tidelle/backend/internal/circle"
	"tidelle/backend/internal/httpapi/oapi"
)

const (
	socketBufferBytes      = 512
	maxSocketMessageBytes  = 1 << 10
	socketSubscribeTimeout = 10 * time.Second
	socketWriteTimeout     = 10 * time.Second
	socketPingInterval     = 25 * time.Second
	socketPongTimeout      = 60 * time.Second
)

var (
	errOriginNotAllowed    = apperror.New(apperror.Forbidden, "origin_not_allowed", "Origin header is not in ALLOWED_ORIGINS")
	errInvalidHandshake    = apperror.New(apperror.Invalid, "invalid_request", "request is not a WebSocket handshake")
	errInvalidSubscription = apperror.New(apperror.Invalid, "invalid_request", "first message is not a FeedSubscription")
)

func (s *Server) serveFeedSocket(c *gin.Context) {
	socket, err := s.upgradeConnection(c)
	if err != nil {
		return
	}
	subscription, err := s.readSubscription(c.Request.Context(), socket)
	if err != nil {
		_ = c.Error(err)
		writeCloseMessage(socket, websocket.ClosePolicyViolation, toAppError(err).Code)
		socket.Close()
		return
	}
	// The handler returns, which releases the request's buffers and its large goroutine stack.
	go func() {
		waitUntilDisconnected(socket)
		subscription.Close()
	}()
	go forwardEvents(socket, subscription.Events)
}

// upgradeConnection writes the error response itself when it fails.
func (s *Server) upgradeConnection(c *gin.Context) (*websocket.Conn, error) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		CheckOrigin:     s.isOriginAllowed,
		Error: func(_ http.ResponseWriter, _ *http.Request, status int, _ error) {
			if status == http.StatusForbidden {
				writeError(c, errOriginNotAllowed)
			} else {
				writeError(c, errInvalidHandshake)
			}
		},
	}
	return upgrader.Upgrade(c.Writer, c.Request, nil)
}

// isOriginAllowed also accepts the server's own origin, which React Native sends.
func (s *Server) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || origin == s.Config.PublicURL || slices.Contains(s.Config.AllowedOrigins, origin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && strings.EqualFold(originURL.Host, request.Host)
}

// readSubscription authenticates the first message and confirms the subscription.
func (s *Server) readSubscription(ctx context.Context, socket *websocket.Conn) (circle.Subscription, error) {
	socket.SetReadLimit(maxSocketMessageBytes)
	_ = socket.SetReadDeadline(time.Now().Add(socketSubscribeTimeout))
	var request oapi.FeedSubscription
	if err := socket.ReadJSON(&request); err != nil {
		return circle.Subscription{}, errInvalidSubscription
	}
	principal, err := s.Accounts.Authenticate(ctx, request.Token)
	if err != nil {
		return circle.Subscription{}, err
	}
	subscription, err := s.Circle.SubscribeToGroup(ctx, principal.UserID, string(request.Group))
	if err != nil {
		return circle.Subscription{}, err
	}
	if err := writeEvent(socket, oapi.FeedEvent{Type: oapi.FeedEventTypeSubscribed, Group: request.Group}); err != nil {
		subscription.Close()
		return circle.Subscription{}, err
	}
	return subscription, nil
}

// waitUntilDisconnected processes control frames. It returns when the client disconnects, stops
// answering pings or sends another message, which the protocol does not allow.
func waitUntilDisconnected(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	socket.SetPongHandler(extendDeadline)
	_ = extendDeadline("")
	_, _, _ = socket.NextReader()
}

// forwardEvents closes socket when events is closed or a write fails.
func forwardEvents(socket *websocket.Conn, events <-chan circle.Event) {
	defer socket.Close()
	pingTicker := time.NewTicker(socketPingInterval)
	defer pingTicker.Stop()
	var err error
	for err == nil {
		select {
		case event, isOpen := <-events:
			if !isOpen {
				writeCloseMessage(socket, websocket.CloseTryAgainLater, "")
				return
			}
			err = writeEvent(socket, oapi.FeedEvent{Type: oapi.FeedEventType(event.Type), Group: oapi.GroupSlug(event.Group), PostID: &event.PostID})
		case <-pingTicker.C:
			err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
		}
	}
}

func writeEvent(socket *websocket.Conn, event oapi.FeedEvent) error {
	_ = socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout))
	return socket.WriteJSON(event)
}

func writeCloseMessage(socket *websocket.Conn, closeCode int, reason string) {
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, reason), time.Now().Add(socketWriteTimeout))
}
