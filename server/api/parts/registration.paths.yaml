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
    summary: List the registrations of an event for its organizer, oldest first
    parameters:
      - { name: status, in: query, schema: { $ref: "#/components/schemas/RegistrationStatus" } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of registrations.
        content: { application/json: { schema: { $ref: "#/components/schemas/RegistrationList" } } }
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
