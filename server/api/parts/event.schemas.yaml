Schedule:
  description: "arrival ≤ briefing ≤ chrono ≤ start < debrief ≤ end, within 7 days."
  type: object
  required: [arrivalAt, briefingAt, chronoAt, startAt, debriefAt, endAt]
  properties:
    arrivalAt: { type: string, format: date-time }
    briefingAt: { type: string, format: date-time }
    chronoAt: { type: string, format: date-time }
    startAt: { type: string, format: date-time }
    debriefAt: { type: string, format: date-time }
    endAt: { type: string, format: date-time }
ApprovalMode: { type: string, enum: [manual, auto] }
EventStatus: { type: string, enum: [draft, published, cancelled, finished] }
EventGroup: { type: string, enum: [draft, upcoming, past, staff] }
ViewerRole: { type: string, enum: [organizer, staff, player] }
WeaponCategory: { type: string, enum: [pistol, smg, ar, dmr, lmg, mmg, hmg, sniper] }
WeaponRuleInput:
  type: object
  required: [category, maxFps, minEngagementM]
  properties:
    category: { $ref: "#/components/schemas/WeaponCategory" }
    maxFps: { type: integer, minimum: 100, maximum: 700 }
    maxJoules:
      description: Derived from `maxFps` and a 0.20 g BB when omitted.
      type: number
      format: double
      minimum: 0.01
      maximum: 20
    minEngagementM: { type: integer, minimum: 0, maximum: 200 }
    magCapacity: { type: integer, minimum: 1, maximum: 10000, description: Unlimited when omitted. }
WeaponRule:
  type: object
  required: [category, maxFps, maxJoules, minEngagementM]
  properties:
    category: { $ref: "#/components/schemas/WeaponCategory" }
    maxFps: { type: integer }
    maxJoules: { type: number, format: double }
    minEngagementM: { type: integer }
    magCapacity: { type: integer }
GrenadeKind: { type: string, enum: [grenade, launcher] }
GrenadeType: { type: string, enum: [spring, gas, pyro] }
GrenadeRule:
  type: object
  required: [kind, type, allowed]
  properties:
    kind: { $ref: "#/components/schemas/GrenadeKind" }
    type: { $ref: "#/components/schemas/GrenadeType" }
    allowed: { type: boolean }
    note: { type: string, maxLength: 200 }
EventInput:
  allOf:
    - $ref: "#/components/schemas/Schedule"
    - type: object
      required:
        [fieldId, fieldPartIds, title, capacity, feeCents, approvalMode, weaponRules, grenadeRules]
      properties:
        id:
          description: Chosen by the client on creation, so that repeating the request updates that event.
          type: string
          format: uuid
        fieldId: { type: string, format: uuid }
        fieldPartIds:
          type: array
          minItems: 1
          maxItems: 50
          uniqueItems: true
          items: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        capacity: { type: integer, minimum: 1, maximum: 5000 }
        feeCents: { type: integer, minimum: 0, maximum: 50000 }
        approvalMode: { $ref: "#/components/schemas/ApprovalMode" }
        weaponRules:
          description: A category without a rule is not allowed.
          type: array
          maxItems: 8
          items: { $ref: "#/components/schemas/WeaponRuleInput" }
        grenadeRules:
          description: A kind and type without a rule is not allowed.
          type: array
          maxItems: 6
          items: { $ref: "#/components/schemas/GrenadeRule" }
EventCancellation:
  type: object
  required: [reason]
  properties:
    reason: { type: string, minLength: 1, maxLength: 500 }
EventSummary:
  allOf:
    - $ref: "#/components/schemas/Schedule"
    - type: object
      required:
        - id
        - title
        - date
        - status
        - fieldId
        - field
        - fieldPartIds
        - fieldParts
        - capacity
        - occupiedCount
        - pendingCount
        - remainingCapacity
        - feeCents
        - approvalMode
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        date: { type: string, format: date, description: The Athens date of `arrivalAt`. }
        status: { $ref: "#/components/schemas/EventStatus" }
        fieldId: { type: string, format: uuid }
        field: { $ref: "#/components/schemas/FieldSummary" }
        fieldPartIds: { type: array, items: { type: string, format: uuid } }
        fieldParts: { type: array, items: { $ref: "#/components/schemas/FieldPart" } }
        capacity: { type: integer }
        occupiedCount: { type: integer, description: Approved and checked-in registrations. }
        pendingCount: { type: integer }
        remainingCapacity: { type: integer }
        feeCents: { type: integer }
        approvalMode: { $ref: "#/components/schemas/ApprovalMode" }
        myStatus: { $ref: "#/components/schemas/RegistrationStatus" }
        myWaitlistPosition: { type: integer }
Event:
  allOf:
    - $ref: "#/components/schemas/EventSummary"
    - type: object
      required: [description, viewerRole, weaponRules, grenadeRules, announcements, createdAt]
      properties:
        description: { type: string }
        organizerId: { type: string, format: uuid }
        organizerName: { type: string }
        viewerRole: { $ref: "#/components/schemas/ViewerRole" }
        cancellationReason: { type: string }
        weaponRules: { type: array, items: { $ref: "#/components/schemas/WeaponRule" } }
        grenadeRules: { type: array, items: { $ref: "#/components/schemas/GrenadeRule" } }
        announcements:
          description: Newest first. Empty unless the caller organizes, staffs or is registered.
          type: array
          items: { $ref: "#/components/schemas/Announcement" }
        myRegistration: { $ref: "#/components/schemas/Registration" }
        createdAt: { type: string, format: date-time }
EventSummaryList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/EventSummary" } }
    nextCursor: { type: string }
FieldPartBooking:
  type: object
  required: [eventId, title, fieldPartId, fieldPartName, arrivalAt, endAt]
  properties:
    eventId: { type: string, format: uuid }
    title: { type: string, description: The title of the event. }
    fieldPartId: { type: string, format: uuid }
    fieldPartName: { type: string }
    arrivalAt: { type: string, format: date-time }
    endAt: { type: string, format: date-time }
FieldPartBookingList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/FieldPartBooking" } }
PlayerRegistration:
  allOf:
    - $ref: "#/components/schemas/Registration"
    - type: object
      required: [event]
      properties:
        event: { $ref: "#/components/schemas/Event" }
PlayerRegistrationList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/PlayerRegistration" } }
    nextCursor: { type: string }
