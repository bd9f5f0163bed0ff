// Package httpapi serves api/openapi.yaml on Fiber. Handlers convert types and call one service.
package httpapi

import (
	"bytes"
	"context"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v3"
	recoverer "github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/segmentio/encoding/json"
)

const (
	mebibyte         = 1 << 20
	maxJSONBodyBytes = 1 * mebibyte
	maxUploadBytes   = 8 * mebibyte
	// maxBodyBytes leaves room for the multipart headers around an upload.
	maxBodyBytes   = maxUploadBytes + 64<<10
	requestTimeout = 10 * time.Second
)

// NewRouter returns a Fiber app without routes. Client addresses are read from X-Forwarded-For
// only on connections from trustedProxies.
func NewRouter(logger *slog.Logger, trustedProxies []string) *fiber.App {
	router := fiber.New(fiber.Config{
		Immutable:          true,
		BodyLimit:          maxBodyBytes,
		ReadTimeout:        time.Minute,
		WriteTimeout:       time.Minute,
		IdleTimeout:        2 * time.Minute,
		ErrorHandler:       writeError,
		JSONEncoder:        encodeJSON,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	router.Use(logRequests(logger), recoverer.New(recoverer.Config{EnableStackTrace: true}), limitRequestDuration)
	return router
}

// encodeJSON copies a json.RawMessage without parsing it. Those are polygons from json columns, which
// PostgreSQL has validated, and they make up most of an event list.
func encodeJSON(value any) ([]byte, error) {
	var output bytes.Buffer
	encoder := json.NewEncoder(&output)
	encoder.SetTrustRawMessage(true)
	encoder.SetEscapeHTML(false)
	encoder.SetAppendNewline(false)
	err := encoder.Encode(value)
	return output.Bytes(), err
}

// logRequests logs the path without the query string, which can hold a position or a name.
func logRequests(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startTime := time.Now()
		handlerError := c.Next()
		if handlerError != nil {
			if err := writeError(c, handlerError); err != nil {
				return err
			}
		}
		status := c.Response().StatusCode()
		attributes := []any{
			"method", c.Method(), "path", c.Path(), "status", status, "durationMs", time.Since(startTime).Milliseconds(),
		}
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", append(attributes, "error", handlerError)...)
		} else {
			logger.Info("request", attributes...)
		}
		return nil
	}
}

// limitRequestDuration gives the request a deadline, because Fiber never cancels its context.
func limitRequestDuration(c fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.Context(), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}
