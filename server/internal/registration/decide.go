package registration

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
)

// transition describes one status that the organizer can set.
type transition struct {
	sourceStatuses   []model.RegistrationStatus
	notificationType model.NotificationType
}

var transitions = map[model.RegistrationStatus]transition{
	model.RegistrationApproved: {
		sourceStatuses:   []model.RegistrationStatus{model.RegistrationPending, model.RegistrationRejected},
		notificationType: model.NotificationRegistrationApproved,
	},
	model.RegistrationRejected: {
		sourceStatuses:   []model.RegistrationStatus{model.RegistrationPending, model.RegistrationApproved},
		notificationType: model.NotificationRegistrationRejected,
	},
	model.RegistrationPending: {
		sourceStatuses:   []model.RegistrationStatus{model.RegistrationRejected},
		notificationType: model.NotificationRegistrationReopened,
	},
}

// Decision moves registrations to Status. Reason applies to a rejection.
type Decision struct {
	RegistrationIDs []uuid.UUID
	Status          model.RegistrationStatus
	Reason          string
}

// FailedDecision is a registration that a Decision left unchanged.
type FailedDecision struct {
	RegistrationID uuid.UUID
	Code           apperror.Code
}

// DecisionResult is the outcome of a Decision. Updated includes the registrations that already had
// the requested status, so a repeated request gives the same result.
type DecisionResult struct {
	Updated []Detail
	Failed  []FailedDecision
}

// DecideRegistrations applies decision for the organizer userID. Approvals go to the oldest
// registrations first, up to capacity.
func (s *Service) DecideRegistrations(
	ctx context.Context, userID, eventID uuid.UUID, decision Decision,
) (DecisionResult, error) {
	var result DecisionResult
	err := s.RunWithEventLock(ctx, eventID, func(lock *EventLock) (err error) {
		if err := lock.requireOrganizerOfPublished(userID); err != nil {
			return err
		}
		result.Failed, err = lock.applyDecision(decision)
		return err
	})
	if err != nil {
		return DecisionResult{}, err
	}
	failedIDs := lo.Map(result.Failed, func(failure FailedDecision, _ int) uuid.UUID { return failure.RegistrationID })
	result.Updated, err = ListDetails(s.db.WithContext(ctx), eventID, lo.Without(decision.RegistrationIDs, failedIDs...))
	return result, err
}

func (l *EventLock) applyDecision(decision Decision) ([]FailedDecision, error) {
	eligible, failures, err := l.findEligibleRegistrations(decision)
	if err != nil {
		return nil, err
	}
	if decision.Status == model.RegistrationApproved && len(eligible) > 0 {
		remainingCapacity, err := l.countRemainingCapacity()
		if err != nil {
			return nil, err
		}
		if remainingCapacity == 0 {
			return nil, apperror.New(apperror.EventFull, "event %s is at its capacity of %d", l.Event.ID, l.Event.Capacity)
		}
		approvalCount := min(remainingCapacity, len(eligible))
		for _, registration := range eligible[approvalCount:] {
			failures = append(failures, FailedDecision{registration.ID, apperror.EventFull})
		}
		eligible = eligible[:approvalCount]
	}
	if err := l.storeDecision(eligible, decision); err != nil {
		return nil, err
	}
	return failures, l.PromoteWaitlist()
}

// findEligibleRegistrations returns, oldest first, the registrations that can move to decision.Status.
func (l *EventLock) findEligibleRegistrations(decision Decision) ([]model.Registration, []FailedDecision, error) {
	var registrations []model.Registration
	err := l.Tx.Order("queue_number").
		Find(&registrations, "event_id = ? AND id IN ?", l.Event.ID, decision.RegistrationIDs).Error
	if err != nil {
		return nil, nil, err
	}
	var failures []FailedDecision
	for _, unknownID := range lo.Without(decision.RegistrationIDs, collectIDs(registrations)...) {
		failures = append(failures, FailedDecision{unknownID, apperror.NotFound})
	}
	var eligible []model.Registration
	for _, registration := range registrations {
		if slices.Contains(transitions[decision.Status].sourceStatuses, registration.Status) {
			eligible = append(eligible, registration)
		} else if registration.Status != decision.Status {
			failures = append(failures, FailedDecision{registration.ID, apperror.InvalidTransition})
		}
	}
	return eligible, failures, nil
}

func (l *EventLock) storeDecision(registrations []model.Registration, decision Decision) error {
	columns := map[string]any{"decided_at": l.Now, "rejection_reason": nil}
	payload := model.NewEventPayload(transitions[decision.Status].notificationType, l.Event)
	if decision.Status == model.RegistrationRejected {
		columns["rejection_reason"], payload.Text = lo.EmptyableToPtr(decision.Reason), decision.Reason
	}
	if decision.Status == model.RegistrationPending {
		columns["decided_at"] = nil
	}
	if err := l.updateRegistrations(registrations, decision.Status, columns); err != nil {
		return err
	}
	return l.NotifyPlayers(registrations, payload)
}
