package main

import (
	"context"
	"sync"

	"github.com/gofiber/fiber/v3"
)

// registerDevRoutes adds the routes that the browser preview and the Playwright tests use.
func registerDevRoutes(router *fiber.App, mailSender *consoleMailSender, seeder *seeder) {
	// The API also listens on the LAN for phones; these routes reveal sign-in codes and do not.
	routes := router.Group("/dev", func(c fiber.Ctx) error {
		if !c.IsFromLocal() {
			return fiber.ErrNotFound
		}
		return c.Next()
	})
	routes.Get("/mail", func(c fiber.Ctx) error {
		return c.JSON(mailSender.ListMessages(c.Query("email")))
	})
	routes.Get("/sign-in-code", func(c fiber.Ctx) error {
		return c.SendString(mailSender.GetSignInCode(c.Query("email")))
	})
	var seedMutex sync.Mutex
	routes.Post("/demo-tokens/:role", func(c fiber.Ctx) error {
		email, isDemoRole := demoEmails[c.Params("role")]
		if !isDemoRole {
			return fiber.ErrNotFound
		}
		// A second code request for email would replace the code of the first.
		seedMutex.Lock()
		defer seedMutex.Unlock()
		// The request timeout must not leave the demo data half loaded.
		ctx := context.WithoutCancel(c.Context())
		if err := seeder.loadDemoData(ctx); err != nil {
			return err
		}
		return c.SendString(seeder.signIn(ctx, email).Token)
	})
}
