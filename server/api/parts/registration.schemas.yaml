RegistrationStatus: { type: string, enum: [pending, approved, rejected, cancelled, checked_in] }
RegistrationStatusChange:
  type: object
  required: [status, changedAt]
  properties:
    status: { $ref: "#/components/schemas/RegistrationStatus" }
    changedAt: { type: string, format: date-time }
Registration:
  type: object
  required: [id, eventId, status, statusChanges, createdAt]
  properties:
    id: { type: string, format: uuid }
    eventId: { type: string, format: uuid }
    userId: { type: string, format: uuid, description: Absent until the email has an account. }
    email: { $ref: "#/components/schemas/Email" }
    displayName: { type: string }
    teamId: { type: string, format: uuid }
    teamName: { type: string }
    status: { $ref: "#/components/schemas/RegistrationStatus" }
    bookingCode: { type: string, description: The player receives it once approved. }
    waitlistPosition: { type: integer, description: Present while pending in auto mode. }
    rejectionReason: { type: string }
    statusChanges:
      description: Oldest first.
      type: array
      items: { $ref: "#/components/schemas/RegistrationStatusChange" }
    createdAt: { type: string, format: date-time }
    decidedAt: { type: string, format: date-time }
RegistrationList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/Registration" } }
    nextCursor: { type: string }
RegistrationDecision:
  type: object
  required: [registrationIds, status]
  properties:
    registrationIds:
      type: array
      minItems: 1
      maxItems: 500
      items: { type: string, format: uuid }
    status:
      description: "`pending` undoes a rejection."
      type: string
      enum: [approved, rejected, pending]
    reason: { type: string, maxLength: 500, x-go-type-skip-optional-pointer: true }
FailedDecision:
  type: object
  required: [registrationId, code]
  properties:
    registrationId: { type: string, format: uuid }
    code: { type: string, enum: [event_full, invalid_transition, not_found] }
RegistrationDecisionResult:
  type: object
  required: [updatedRegistrations, failedDecisions]
  properties:
    updatedRegistrations: { type: array, items: { $ref: "#/components/schemas/Registration" } }
    failedDecisions: { type: array, items: { $ref: "#/components/schemas/FailedDecision" } }
Announcement:
  type: object
  required: [id, text, createdAt]
  properties:
    id: { type: string, format: uuid }
    text: { type: string }
    createdAt: { type: string, format: date-time }
