package httpapi

import (
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"enedra/server/api"
	"enedra/server/internal/clock"
	"enedra/server/internal/event"
	"enedra/server/internal/model"
)

func convertEventInput(input api.EventInput) event.Input {
	return event.Input{
		ID:           lo.FromPtr(input.ID),
		FieldID:      input.FieldID,
		FieldPartIDs: input.FieldPartIds,
		Title:        input.Title,
		Description:  input.Description,
		// PostgreSQL drops nanoseconds, which could turn a validated start < debrief into equality.
		Schedule: model.Schedule{
			ArrivalAt:  input.ArrivalAt.Truncate(time.Microsecond),
			BriefingAt: input.BriefingAt.Truncate(time.Microsecond),
			ChronoAt:   input.ChronoAt.Truncate(time.Microsecond),
			StartAt:    input.StartAt.Truncate(time.Microsecond),
			DebriefAt:  input.DebriefAt.Truncate(time.Microsecond),
			EndAt:      input.EndAt.Truncate(time.Microsecond),
		},
		Capacity:     input.Capacity,
		FeeCents:     input.FeeCents,
		ApprovalMode: model.ApprovalMode(input.ApprovalMode),
		WeaponRules: convertSlice(input.WeaponRules, func(rule api.WeaponRuleInput) model.WeaponRule {
			return model.WeaponRule{
				Category:       string(rule.Category),
				MaxFPS:         rule.MaxFps,
				MaxJoules:      lo.FromPtr(rule.MaxJoules),
				MinEngagementM: rule.MinEngagementM,
				MagCapacity:    rule.MagCapacity,
			}
		}),
		GrenadeRules: convertSlice(input.GrenadeRules, func(rule api.GrenadeRule) model.GrenadeRule {
			return model.GrenadeRule{Kind: string(rule.Kind), Type: string(rule.Type), Allowed: rule.Allowed, Note: rule.Note}
		}),
	}
}

func convertEvent(detail event.Detail) api.Event {
	converted := api.Event{
		EventSummary:       convertEventSummary(detail.Summary),
		Description:        detail.Description,
		OrganizerID:        detail.OrganizerID,
		OrganizerName:      lo.EmptyableToPtr(detail.OrganizerName),
		ViewerRole:         api.ViewerRole(detail.ViewerRole),
		CancellationReason: detail.CancellationReason,
		WeaponRules:        convertSlice(detail.WeaponRules, convertWeaponRule),
		GrenadeRules:       convertSlice(detail.GrenadeRules, convertGrenadeRule),
		Announcements:      convertSlice(detail.Announcements, convertAnnouncement),
		CreatedAt:          detail.CreatedAt,
	}
	if detail.ViewerRegistration != nil {
		converted.MyRegistration = new(convertRegistrationForPlayer(*detail.ViewerRegistration))
	}
	return converted
}

func convertEventSummary(summary event.Summary) api.EventSummary {
	return api.EventSummary{
		ID:    summary.ID,
		Title: summary.Title,
		Date:  types.Date{Time: summary.ArrivalAt.In(clock.Athens)},
		Schedule: api.Schedule{
			ArrivalAt:  summary.ArrivalAt,
			BriefingAt: summary.BriefingAt,
			ChronoAt:   summary.ChronoAt,
			StartAt:    summary.StartAt,
			DebriefAt:  summary.DebriefAt,
			EndAt:      summary.EndAt,
		},
		Status:  api.EventStatus(summary.Status),
		FieldID: summary.FieldID,
		Field: api.FieldSummary{
			ID:       summary.FieldID,
			Name:     summary.FieldName,
			Region:   summary.FieldRegion,
			Lat:      summary.FieldLat,
			Lng:      summary.FieldLng,
			Boundary: summary.FieldBoundary,
		},
		FieldPartIds:       convertSlice(summary.FieldParts, func(part model.FieldPart) uuid.UUID { return part.ID }),
		FieldParts:         convertSlice(summary.FieldParts, convertFieldPart),
		Capacity:           summary.Capacity,
		OccupiedCount:      summary.OccupiedCount,
		PendingCount:       summary.PendingCount,
		RemainingCapacity:  summary.Capacity - summary.OccupiedCount,
		FeeCents:           summary.FeeCents,
		ApprovalMode:       api.ApprovalMode(summary.ApprovalMode),
		MyStatus:           (*api.RegistrationStatus)(summary.ViewerStatus),
		MyWaitlistPosition: summary.ViewerWaitlistPosition,
	}
}

func convertWeaponRule(rule model.WeaponRule) api.WeaponRule {
	return api.WeaponRule{
		Category:       api.WeaponCategory(rule.Category),
		MaxFps:         rule.MaxFPS,
		MaxJoules:      rule.MaxJoules,
		MinEngagementM: rule.MinEngagementM,
		MagCapacity:    rule.MagCapacity,
	}
}

func convertGrenadeRule(rule model.GrenadeRule) api.GrenadeRule {
	return api.GrenadeRule{
		Kind: api.GrenadeKind(rule.Kind), Type: api.GrenadeType(rule.Type), Allowed: rule.Allowed, Note: rule.Note,
	}
}

func convertBooking(booking model.FieldPartBooking) api.FieldPartBooking {
	return api.FieldPartBooking{
		EventID:       booking.EventID,
		Title:         booking.EventTitle,
		FieldPartID:   booking.FieldPartID,
		FieldPartName: booking.FieldPartName,
		ArrivalAt:     booking.ArrivalAt,
		EndAt:         booking.EndAt,
	}
}

func convertDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
