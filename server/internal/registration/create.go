package registration

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm/clause"

	"enedra/server/internal/model"
)

// replaceCancelledRow reuses the row of a cancelled registration, which keeps its id and its status
// changes and takes a new booking code and the last position in the queue.
var replaceCancelledRow = clause.OnConflict{
	Columns: []clause.Column{{Name: "email"}, {Name: "event_id"}},
	DoUpdates: clause.AssignmentColumns([]string{
		"user_id", "team_id", "status", "booking_code", "queue_number", "created_at", "decided_at",
	}),
}

// Applicant is a player to register. UserID is nil when Email has no account.
type Applicant struct {
	Email  string
	UserID *uuid.UUID
	TeamID *uuid.UUID
}

// CreateResult is the outcome of CreateRegistrations.
type CreateResult struct {
	Created []model.Registration
	// Existing holds the registrations, in any status but cancelled, of the skipped applicants.
	Existing []model.Registration
}

// RegisterPlayer registers user for eventID, or returns the registration that user already has.
func (s *Service) RegisterPlayer(ctx context.Context, user model.User, eventID uuid.UUID) (Detail, error) {
	if err := s.playerBatcher.SubmitItem(ctx, eventID, user); err != nil {
		return Detail{}, err
	}
	return findPlayerDetail(s.db.WithContext(ctx), user, eventID)
}

// registerPlayers is the transaction that the concurrent requests of users for eventID share.
func (s *Service) registerPlayers(ctx context.Context, eventID uuid.UUID, users []model.User) error {
	return s.RunWithEventLock(ctx, eventID, func(lock *EventLock) error {
		var applicants []Applicant
		for _, user := range lo.UniqBy(users, func(user model.User) uuid.UUID { return user.ID }) {
			if err := RequireOpen(lock.Event, user.ID, lock.Now); err != nil {
				return err
			}
			applicants = append(applicants, Applicant{Email: user.Email, UserID: &user.ID})
		}
		_, err := lock.CreateRegistrations(applicants)
		return err
	})
}

// CreateRegistrations registers applicants in their order. In auto mode they are approved while
// capacity remains; all others are pending. It notifies nobody.
func (l *EventLock) CreateRegistrations(applicants []Applicant) (CreateResult, error) {
	existingByEmail, err := l.findRegistrationsByEmail(applicants)
	if err != nil {
		return CreateResult{}, err
	}
	approvalCount := 0
	if l.Event.ApprovalMode == model.ApprovalAuto {
		if approvalCount, err = l.countRemainingCapacity(); err != nil {
			return CreateResult{}, err
		}
	}
	var result CreateResult
	for _, applicant := range applicants {
		existing, exists := existingByEmail[applicant.Email]
		if exists && existing.Status != model.RegistrationCancelled {
			result.Existing = append(result.Existing, existing)
			continue
		}
		registration := l.buildPendingRegistration(applicant)
		if exists {
			registration.ID = existing.ID
		}
		if len(result.Created) < approvalCount {
			registration.Status, registration.DecidedAt = model.RegistrationApproved, &l.Now
		}
		result.Created = append(result.Created, registration)
	}
	if len(result.Created) == 0 {
		return result, nil
	}
	if err := l.Tx.Clauses(replaceCancelledRow).Create(&result.Created).Error; err != nil {
		return CreateResult{}, err
	}
	return result, l.recordStatusChanges(result.Created)
}

func (l *EventLock) findRegistrationsByEmail(applicants []Applicant) (map[string]model.Registration, error) {
	emails := lo.Map(applicants, func(applicant Applicant, _ int) string { return applicant.Email })
	var registrations []model.Registration
	err := l.Tx.Find(&registrations, "event_id = ? AND email IN ?", l.Event.ID, emails).Error
	return lo.KeyBy(registrations, func(registration model.Registration) string { return *registration.Email }), err
}

func (l *EventLock) buildPendingRegistration(applicant Applicant) model.Registration {
	return model.Registration{
		ID:          model.NewID(),
		EventID:     l.Event.ID,
		UserID:      applicant.UserID,
		Email:       &applicant.Email,
		TeamID:      applicant.TeamID,
		Status:      model.RegistrationPending,
		BookingCode: GenerateBookingCode(),
		CreatedAt:   l.Now,
	}
}
