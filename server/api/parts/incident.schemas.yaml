IncidentSeverity: { type: string, enum: [low, medium, high] }
IncidentVisibility: { type: string, enum: [team, organizer] }
IncidentInput:
  type: object
  required: [occurredAt, severity, text]
  properties:
    occurredAt: { type: string, format: date-time }
    severity: { $ref: "#/components/schemas/IncidentSeverity" }
    text: { type: string, minLength: 1, maxLength: 4000 }
    eventId:
      description: Shares a team incident with the organizer. An organizer incident ignores it.
      type: string
      format: uuid
Incident:
  type: object
  required: [id, occurredAt, severity, text, visibility, isEditable, createdAt]
  properties:
    id: { type: string, format: uuid }
    eventId: { type: string, format: uuid }
    eventTitle: { type: string }
    teamId: { type: string, format: uuid }
    teamName: { type: string }
    authorId: { type: string, format: uuid }
    authorName: { type: string }
    occurredAt: { type: string, format: date-time }
    severity: { $ref: "#/components/schemas/IncidentSeverity" }
    text: { type: string }
    visibility: { $ref: "#/components/schemas/IncidentVisibility" }
    isEditable: { type: boolean, description: Whether the caller may change or delete it. }
    createdAt: { type: string, format: date-time }
IncidentList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/Incident" } }
    nextCursor: { type: string }
