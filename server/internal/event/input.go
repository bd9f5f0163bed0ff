package event

import (
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

// Input holds the properties of an event that its organizer sets.
type Input struct {
	// ID is read only by CreateDraft, which generates one when it is uuid.Nil.
	ID           uuid.UUID
	FieldID      uuid.UUID
	FieldPartIDs []uuid.UUID
	Title        string
	Description  string
	Schedule     model.Schedule
	Capacity     int
	FeeCents     int
	ApprovalMode model.ApprovalMode
	// A rule whose MaxJoules is 0 gets the energy of MaxFPS at the reference BB weight.
	WeaponRules  []model.WeaponRule
	GrenadeRules []model.GrenadeRule
}

func validateInput(tx *gorm.DB, organizerID uuid.UUID, input Input) error {
	if violations := model.ValidateScheduleOrder(input.Schedule); len(violations) > 0 {
		err := apperror.New(apperror.InvalidInput, "schedule is out of order: %+v", violations)
		for _, violation := range violations {
			fieldError := apperror.FieldError{Field: string(violation.Phase), Reason: "schedule_" + violation.Reason}
			err.FieldErrors = append(err.FieldErrors, fieldError)
		}
		return err
	}
	getWeaponKey := func(rule model.WeaponRule) string { return rule.Category }
	if len(lo.FindDuplicatesBy(input.WeaponRules, getWeaponKey)) > 0 {
		return apperror.NewFieldError("weaponRules", "duplicate", nil)
	}
	getGrenadeKey := func(rule model.GrenadeRule) string { return rule.Kind + " " + rule.Type }
	if len(lo.FindDuplicatesBy(input.GrenadeRules, getGrenadeKey)) > 0 {
		return apperror.NewFieldError("grenadeRules", "duplicate", nil)
	}
	return requireOwnedParts(tx, organizerID, input.FieldID, input.FieldPartIDs)
}

// requireOwnedParts checks that organizerID owns fieldID and that partIDs are its current parts.
func requireOwnedParts(tx *gorm.DB, organizerID, fieldID uuid.UUID, partIDs []uuid.UUID) error {
	var field model.Field
	err := tx.Preload("Parts", "id IN ? AND archived_at IS NULL", partIDs).
		Take(&field, "id = ? AND archived_at IS NULL", fieldID).Error
	if err != nil {
		return apperror.WrapNotFound(err, "field", fieldID)
	}
	if *field.OwnerID != organizerID {
		return apperror.New(apperror.Forbidden, "user %s does not own field %s", organizerID, fieldID)
	}
	if len(partIDs) == 0 || len(field.Parts) != len(partIDs) {
		return apperror.NewFieldError("fieldPartIds", "unknown_field_part", nil)
	}
	return nil
}

func applyInput(event *model.Event, input Input) {
	event.FieldID = input.FieldID
	event.Title = input.Title
	event.Description = input.Description
	event.Schedule = input.Schedule
	event.Capacity = input.Capacity
	event.FeeCents = input.FeeCents
	event.ApprovalMode = input.ApprovalMode
}

func replacePartsAndRules(tx *gorm.DB, eventID uuid.UUID, input Input) error {
	parts := lo.Map(input.FieldPartIDs, func(partID uuid.UUID, _ int) model.EventFieldPart {
		return model.EventFieldPart{EventID: eventID, FieldPartID: partID}
	})
	weaponRules := lo.Map(input.WeaponRules, func(rule model.WeaponRule, _ int) model.WeaponRule {
		rule.EventID = eventID
		if rule.MaxJoules == 0 {
			rule.MaxJoules = model.CalculateJoules(rule.MaxFPS, model.ReferenceBBWeightG)
		}
		return rule
	})
	grenadeRules := lo.Map(input.GrenadeRules, func(rule model.GrenadeRule, _ int) model.GrenadeRule {
		rule.EventID = eventID
		return rule
	})
	return errors.Join(
		replaceEventRows(tx, eventID, parts),
		replaceEventRows(tx, eventID, weaponRules),
		replaceEventRows(tx, eventID, grenadeRules),
	)
}

// replaceEventRows makes rows the only rows of eventID in the table of Row.
func replaceEventRows[Row any](tx *gorm.DB, eventID uuid.UUID, rows []Row) error {
	if err := tx.Delete(new(Row), "event_id = ?", eventID).Error; err != nil || len(rows) == 0 {
		return err
	}
	return tx.Create(&rows).Error
}
