package main

import (
	_ "github.com/emersion/go-smtp"
	_ "github.com/gorilla/websocket"
	_ "github.com/lestrrat-go/jwx/v3/jwk"
	_ "github.com/matoous/go-nanoid/v2"
	_ "golang.org/x/oauth2"
	_ "golang.org/x/sync/errgroup"
)
