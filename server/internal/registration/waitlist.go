package registration

import "enedra/server/internal/model"

// WaitlistPositionSQL is the 1-based position of the row "registrations" in the waitlist of the row
// "events". It is NULL unless the registration is pending in auto mode.
const WaitlistPositionSQL = `
	CASE WHEN registrations.status = 'pending' AND events.approval_mode = 'auto' THEN (
		SELECT count(*) FROM registrations AS queue
		WHERE queue.event_id = events.id AND queue.status = 'pending'
			AND queue.queue_number <= registrations.queue_number
	) END`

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
