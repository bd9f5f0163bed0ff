package httpapi

import "github.com/gofiber/fiber/v3"

// TODO: implement.
func (h *Handlers) registerImageRoutes(*fiber.App) {}
