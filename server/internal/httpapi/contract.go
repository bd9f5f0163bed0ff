package httpapi

import (
	"context"
	"errors"
	"net/url"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/account"
	"enedra/server/internal/apperror"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

type callerKey struct{}

// caller is what enforceContract knows about the sender of a request.
type caller struct {
	principal      account.Principal
	ipAddress      string
	acceptLanguage string
}

// enforceContract refuses a request that openapi.yaml does not describe. An operation needs a
// bearer token unless it declares "security: []".
func (h *Handlers) enforceContract(specRouter routers.Router) fiber.Handler {
	return func(c fiber.Ctx) error {
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return apperror.New(apperror.InvalidInput, "parse request URL: %v", err)
		}
		route, pathParams, err := specRouter.FindRoute(request)
		if errors.Is(err, routers.ErrMethodNotAllowed) {
			return apperror.New(apperror.MethodNotAllowed, "%s has no %s operation", c.Path(), c.Method())
		}
		if err != nil {
			return apperror.New(apperror.NotFound, "no operation has the path %s", c.Path())
		}
		sender := caller{ipAddress: c.IP(), acceptLanguage: c.Get(fiber.HeaderAcceptLanguage)}
		if isPublic := route.Operation.Security != nil && len(*route.Operation.Security) == 0; !isPublic {
			if sender.principal, err = h.Accounts.Authenticate(c.Context(), getBearerToken(c)); err != nil {
				return err
			}
		}
		c.SetContext(context.WithValue(c.Context(), callerKey{}, sender))
		if err := validateParameters(request, route, pathParams); err != nil {
			return err
		}
		if err := validateJSONBody(c, route.Operation); err != nil {
			return err
		}
		return c.Next()
	}
}

func getBearerToken(c fiber.Ctx) string {
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return getSubprotocolToken(c)
	}
	return token
}

func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(callerKey{}).(caller).principal
}

func getUser(ctx context.Context) model.User {
	return getPrincipal(ctx).User
}

func getClient(ctx context.Context) account.Client {
	sender := ctx.Value(callerKey{}).(caller)
	return account.Client{IPAddress: sender.ipAddress, Locale: i18n.MatchLocale(sender.acceptLanguage)}
}

// getPathID returns the path parameter name, which enforceContract has validated as a UUID.
func getPathID(c fiber.Ctx, name string) uuid.UUID {
	return uuid.MustParse(lo.Must(url.PathUnescape(c.Params(name))))
}
