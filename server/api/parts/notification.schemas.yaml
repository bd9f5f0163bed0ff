NotificationKind: { type: string, enum: [approval, team_request, new_event] }
NotificationType:
  type: string
  enum:
    - registration_approved
    - registration_rejected
    - registration_reopened
    - registration_promoted
    - registered_by_team
    - booking_code_reissued
    - event_changed
    - event_cancelled
    - event_announcement
    - event_published
    - team_invitation
    - join_requested
    - join_approved
    - join_declined
    - captaincy_received
NotificationPayload:
  type: object
  required: [type]
  properties:
    type: { $ref: "#/components/schemas/NotificationType" }
    eventId: { type: string, format: uuid }
    registrationId:
      description: The caller's registration for the event. Absent once the event has ended.
      type: string
      format: uuid
    teamId: { type: string, format: uuid }
Notification:
  type: object
  required: [id, userId, kind, payload, title, body, createdAt]
  properties:
    id: { type: string, format: uuid }
    userId: { type: string, format: uuid }
    kind: { $ref: "#/components/schemas/NotificationKind" }
    payload: { $ref: "#/components/schemas/NotificationPayload" }
    title: { type: string }
    body: { type: string }
    createdAt: { type: string, format: date-time }
    readAt: { type: string, format: date-time }
NotificationList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/Notification" } }
    nextCursor: { type: string }
RealtimeMessage:
  description: |
    Names the data to refetch. `subscription.started` is the first message and repeats whenever
    messages may have been missed: refetch everything.
  type: object
  required: [type]
  properties:
    type:
      type: string
      enum:
        - subscription.started
        - registration.updated
        - event.published
        - event.updated
        - event.cancelled
        - team.updated
        - notification.created
    eventId: { type: string, format: uuid }
    teamId: { type: string, format: uuid }
