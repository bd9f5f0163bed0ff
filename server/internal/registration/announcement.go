package registration

import (
	"context"
	"time"

	"github.com/google/uuid"

	"enedra/server/internal/apperror"
	"enedra/server/internal/model"
	"enedra/server/internal/ratelimit"
	"enedra/server/internal/realtime"
)

// announcementRetryWindow is how long a repetition of the latest text counts as a retried request.
const announcementRetryWindow = 10 * time.Minute

var announcementLimit = ratelimit.Limit{
	Name: "announcements_per_event", MaxCount: 10, Window: 24 * time.Hour, Code: apperror.AnnouncementLimit,
}

// CreateAnnouncement stores text from the organizer userID and notifies the registrants of eventID.
func (s *Service) CreateAnnouncement(
	ctx context.Context, userID, eventID uuid.UUID, text string,
) (model.Announcement, error) {
	var announcement model.Announcement
	err := s.RunWithEventLock(ctx, eventID, func(lock *EventLock) (err error) {
		if err := lock.requireOrganizerOfPublished(userID); err != nil {
			return err
		}
		announcement, err = lock.storeAnnouncement(text)
		return err
	})
	if err != nil {
		return model.Announcement{}, err
	}
	s.publisher.PublishToAll(ctx, realtime.Message{Type: realtime.EventUpdated, EventID: &eventID})
	return announcement, nil
}

func (l *EventLock) storeAnnouncement(text string) (model.Announcement, error) {
	var latest model.Announcement
	err := l.Tx.Order("created_at DESC, id DESC").Limit(1).
		Find(&latest, "event_id = ? AND created_at > ?", l.Event.ID, l.Now.Add(-announcementRetryWindow)).Error
	if err != nil || latest.Text == text {
		return latest, err
	}
	if err := announcementLimit.Consume(l.Tx, l.Now, l.Event.ID.String(), 1); err != nil {
		return model.Announcement{}, err
	}
	announcement := model.Announcement{ID: model.NewID(), EventID: l.Event.ID, Text: text, CreatedAt: l.Now}
	if err := l.Tx.Create(&announcement).Error; err != nil {
		return model.Announcement{}, err
	}
	payload := model.NewEventPayload(model.NotificationEventAnnouncement, l.Event)
	payload.Text = text
	return announcement, l.NotifyRegistrants(payload)
}
