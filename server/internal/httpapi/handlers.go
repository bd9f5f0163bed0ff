package httpapi

import (
	"context"
	"errors"

	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"enedra/server/api"
	"enedra/server/internal/account"
	"enedra/server/internal/accountdeletion"
	"enedra/server/internal/apperror"
	"enedra/server/internal/checkin"
	"enedra/server/internal/event"
	"enedra/server/internal/field"
	"enedra/server/internal/imagestore"
	"enedra/server/internal/incident"
	"enedra/server/internal/notification"
	"enedra/server/internal/realtime"
	"enedra/server/internal/registration"
	"enedra/server/internal/team"
	"enedra/server/internal/weather"
)

// Handlers implements api.StrictServerInterface.
type Handlers struct {
	DB              *gorm.DB
	Accounts        *account.Service
	AccountDeletion *accountdeletion.Service
	Fields          *field.Service
	Events          *event.Service
	Registrations   *registration.Service
	CheckIns        *checkin.Service
	Teams           *team.Service
	Incidents       *incident.Service
	Images          *imagestore.Service
	Weather         *weather.Service
	Notifications   *notification.Service
	Hub             *realtime.Hub
}

// RegisterRoutes adds every operation of openapi.yaml to router, behind authentication and validation.
func (h *Handlers) RegisterRoutes(router *fiber.App) error {
	spec, err := api.LoadSpec()
	if err != nil {
		return err
	}
	specRouter, err := gorillamux.NewRouter(spec)
	if err != nil {
		return err
	}
	router.Use(h.enforceContract(specRouter))
	api.RegisterHandlers(router, api.NewStrictHandler(h, nil))
	h.registerShareRoutes(router)
	h.registerImageRoutes(router)
	h.registerWebSocketRoutes(router)
	return nil
}

func (h *Handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return nil, errors.Join(apperror.New(apperror.Unavailable, "the database does not answer"), err)
	}
	return api.GetHealth200JSONResponse{Status: "ok"}, nil
}

// convertSlice applies convert to every element. Its result is never nil, so it encodes as [].
func convertSlice[From, To any](elements []From, convert func(From) To) []To {
	converted := make([]To, len(elements))
	for index, element := range elements {
		converted[index] = convert(element)
	}
	return converted
}
