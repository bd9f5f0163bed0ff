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
OrganizerRegistration:
  allOf:
    - $ref: "#/components/schemas/Registration"
    - type: object
      required: [earlierCheckInCount]
      properties:
        avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
        earlierCheckInCount:
          description: The player's check-ins at earlier events on the same field.
          type: integer
RegistrationSearch:
  description: Words of a name or a team, the start of an email, or a part of a booking code.
  type: string
  maxLength: 254
RegistrationStatusCounts:
  description: The registrations that match `search`, whatever the `status` parameter.
  type: object
  required: [pending, approved, rejected, cancelled, checked_in]
  properties:
    pending: { type: integer }
    approved: { type: integer }
    rejected: { type: integer }
    cancelled: { type: integer }
    checked_in: { type: integer }
RegistrationList:
  type: object
  required: [items, statusCounts]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/OrganizerRegistration" } }
    statusCounts: { $ref: "#/components/schemas/RegistrationStatusCounts" }
    nextCursor: { type: string }
RegistrationReference:
  type: object
  required: [id, status, createdAt]
  properties:
    id: { type: string, format: uuid }
    teamId: { type: string, format: uuid }
    status: { $ref: "#/components/schemas/RegistrationStatus" }
    createdAt: { type: string, format: date-time }
RegistrationReferenceList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/RegistrationReference" } }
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
AnnouncementInput:
  type: object
  required: [text]
  properties:
    text: { type: string, minLength: 1, maxLength: 4000 }
Announcement:
  type: object
  required: [id, text, createdAt]
  properties:
    id: { type: string, format: uuid }
    text: { type: string }
    createdAt: { type: string, format: date-time }
