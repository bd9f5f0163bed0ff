//go:build pinned

package server

import (
	_ "github.com/disintegration/imaging"
	_ "github.com/fasthttp/websocket"
	_ "github.com/gofiber/contrib/v3/websocket"
	_ "golang.org/x/image/webp"
)
