package registration

import (
	"gorm.io/gorm"

	"enedra/server/internal/model"
)

// WaitlistPositionSQL is the 1-based position of the row "registrations" in the waitlist of the row
// "events", found by binary search. It is NULL unless the registration is pending in auto mode.
// It takes the id of the event, whose waitlist is then read once for all rows, or JoinedEventID.
const WaitlistPositionSQL = `
	CASE WHEN registrations.status = 'pending' AND events.approval_mode = 'auto' THEN width_bucket(
		registrations.queue_number,
		ARRAY(SELECT queue_number FROM registrations WHERE event_id = ? AND status = 'pending' ORDER BY queue_number)
	) END`

// JoinedEventID is the argument of WaitlistPositionSQL in a query that has one row per event.
var JoinedEventID = gorm.Expr("events.id")

// PromoteWaitlist approves the oldest pending registrations of an auto-mode event until it is full.
func (l *EventLock) PromoteWaitlist() error {
	if l.Event.ApprovalMode != model.ApprovalAuto || l.Event.GetStatusAt(l.Now) != model.EventPublished {
		return nil
	}
	remainingCapacity, err := l.countRemainingCapacity()
	if err != nil || remainingCapacity == 0 {
		return err
	}
	var promoted []model.Registration
	err = l.Tx.Order("queue_number").Limit(remainingCapacity).
		Find(&promoted, "event_id = ? AND status = ?", l.Event.ID, model.RegistrationPending).Error
	if err != nil {
		return err
	}
	err = l.updateRegistrations(promoted, model.RegistrationApproved, map[string]any{"decided_at": l.Now})
	if err != nil {
		return err
	}
	return l.NotifyPlayers(promoted, model.NewEventPayload(model.NotificationRegistrationPromoted, l.Event))
}
