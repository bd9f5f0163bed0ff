/events/{eventId}/registrations:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: createRegistration
    summary: Register the caller
    responses:
      "201":
        description: The registration. Registering twice returns the existing one.
        content: { application/json: { schema: { $ref: "#/components/schemas/Registration" } } }
      default: { $ref: "#/components/responses/Failure" }
  get:
    operationId: listRegistrations
    summary: List the registrations of an event for its organizer
    description: >-
      Teams come in the order of their first registration, then the players without a team. Each
      group is oldest first.
    parameters:
      - { name: status, in: query, schema: { $ref: "#/components/schemas/RegistrationStatus" } }
      - { name: search, in: query, schema: { $ref: "#/components/schemas/RegistrationSearch" } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of registrations.
        content: { application/json: { schema: { $ref: "#/components/schemas/RegistrationList" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/registration-references:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  get:
    operationId: listRegistrationReferences
    summary: Identify every matching registration that the organizer can decide on
    description: Lets a client select rows that it has not loaded. The list has no pages.
    parameters:
      - { name: status, in: query, schema: { $ref: "#/components/schemas/RegistrationStatus" } }
      - { name: search, in: query, schema: { $ref: "#/components/schemas/RegistrationSearch" } }
    responses:
      "200":
        description: The pending, approved and rejected registrations that match, oldest first.
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/RegistrationReferenceList" } },
          }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/registration-export:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  get:
    operationId: exportRegistrations
    summary: Export all registrations of an event for its organizer
    responses:
      "200":
        description: Semicolon-separated UTF-8 with a BOM, in the language of Accept-Language.
        content: { text/csv: { schema: { type: string } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/announcements:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: createAnnouncement
    summary: Send a message to the pending, approved and checked-in players
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/AnnouncementInput" } } }
    responses:
      "201":
        description: The announcement. Repeating the latest text within 10 minutes sends nothing.
        content: { application/json: { schema: { $ref: "#/components/schemas/Announcement" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/registration-decisions:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: decideRegistrations
    summary: Approve or reject registrations, or undo rejections
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: "#/components/schemas/RegistrationDecision" } } }
    responses:
      "200":
        description: Approvals go to the oldest first. When none fits, the response is 409 `event_full`.
        content:
          {
            application/json:
              { schema: { $ref: "#/components/schemas/RegistrationDecisionResult" } },
          }
      default: { $ref: "#/components/responses/Failure" }
/registrations/{registrationId}/cancel:
  parameters: [{ $ref: "#/components/parameters/RegistrationId" }]
  post:
    operationId: cancelRegistration
    summary: Cancel the caller's registration before the game starts
    responses:
      "200":
        description: The cancelled registration.
        content: { application/json: { schema: { $ref: "#/components/schemas/Registration" } } }
      default: { $ref: "#/components/responses/Failure" }
