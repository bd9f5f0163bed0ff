package httpapi

import (
	_ "embed" // Required by go:embed.
	"errors"
	"html/template"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"enedra/server/internal/apperror"
	"enedra/server/internal/clock"
	"enedra/server/internal/i18n"
	"enedra/server/internal/model"
)

//go:embed share.gohtml
var sharePageSource string

var sharePageTemplate = template.Must(template.New("share").Parse(sharePageSource))

type sharePage struct {
	Locale      i18n.Locale
	EventID     uuid.UUID
	Title       string
	Summary     string
	ButtonTitle string
	Hint        string
}

func (h *Handlers) registerShareRoutes(router *fiber.App) {
	router.Get("/share/events/:eventId", h.getEventSharePage)
}

// getEventSharePage exists because messengers make https links tappable and enedra:// links not.
func (h *Handlers) getEventSharePage(c fiber.Ctx) error {
	locale := getClient(c.Context()).Locale
	page := sharePage{
		Locale:      locale,
		EventID:     getPathID(c, "eventId"),
		ButtonTitle: i18n.Translate(locale, "share.open", nil),
		Hint:        i18n.Translate(locale, "share.hint", nil),
	}
	anonymousViewer := model.User{}
	event, err := h.Events.GetEvent(c.Context(), anonymousViewer, page.EventID)
	refusal, isRefused := errors.AsType[*apperror.Error](err)
	switch {
	case isRefused:
		c.Status(refusal.Code.HTTPStatus)
		page.Title = i18n.Translate(locale, "error."+refusal.Code.Name, nil)
	case err != nil:
		return err
	default:
		page.Title = event.Title
		page.Summary = event.ArrivalAt.In(clock.Athens).Format("02/01/2006 15:04") + " · " + event.FieldName
		if event.Status == model.EventCancelled {
			page.Summary = i18n.Translate(locale, "error."+apperror.EventCancelled.Name, nil)
		}
	}
	return sharePageTemplate.Execute(c.Type("html", "utf-8"), page)
}
