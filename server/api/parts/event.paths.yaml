/events:
  get:
    operationId: listEvents
    summary: List the published events that have not started, soonest first
    parameters:
      - { name: lat, in: query, schema: { $ref: "#/components/schemas/Latitude" } }
      - { name: lng, in: query, schema: { $ref: "#/components/schemas/Longitude" } }
      - {
          name: radiusKm,
          in: query,
          schema: { type: number, format: double, minimum: 1, maximum: 20000 },
        }
      - { name: startDate, in: query, schema: { type: string, format: date } }
      - { name: endDate, in: query, schema: { type: string, format: date } }
      - { name: fieldId, in: query, schema: { type: string, format: uuid } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of events. `lat` and `lng` go together; `radiusKm` then defaults to 100.
        content: { application/json: { schema: { $ref: "#/components/schemas/EventSummaryList" } } }
      default: { $ref: "#/components/responses/Failure" }
  post:
    operationId: createEvent
    summary: Create a draft on a field that the caller owns
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/EventInput" } } }
    responses:
      "201":
        description: The draft.
        content: { application/json: { schema: { $ref: "#/components/schemas/Event" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  get:
    operationId: getEvent
    summary: Get an event
    responses:
      "200":
        description: The event.
        content: { application/json: { schema: { $ref: "#/components/schemas/Event" } } }
      default: { $ref: "#/components/responses/Failure" }
  put:
    operationId: updateEvent
    summary: Replace a draft or a published event
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/EventInput" } } }
    responses:
      "200":
        description: The updated event. An overlap is 409 `booking_conflict`.
        content: { application/json: { schema: { $ref: "#/components/schemas/Event" } } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteEvent
    summary: Delete an event, or archive it when others have history with it
    responses:
      "204":
        description: The event has left every list.
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/publish:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: publishEvent
    summary: Book the field parts and publish a draft
    responses:
      "200":
        description: The published event. An overlap is 409 `booking_conflict`.
        content: { application/json: { schema: { $ref: "#/components/schemas/Event" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/cancel:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: cancelEvent
    summary: Cancel an event and notify its registrants
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/EventCancellation" } } }
    responses:
      "200":
        description: The cancelled event.
        content: { application/json: { schema: { $ref: "#/components/schemas/Event" } } }
      default: { $ref: "#/components/responses/Failure" }
/fields/{fieldId}/bookings:
  parameters: [{ $ref: "#/components/parameters/FieldId" }]
  get:
    operationId: listFieldBookings
    summary: List the bookings that overlap the Athens dates from startDate to endDate
    parameters:
      - { name: startDate, in: query, schema: { type: string, format: date } }
      - { name: endDate, in: query, schema: { type: string, format: date } }
    responses:
      "200":
        description: The bookings. `startDate` defaults to today and `endDate` to a year after `startDate`.
        content:
          { application/json: { schema: { $ref: "#/components/schemas/FieldPartBookingList" } } }
      default: { $ref: "#/components/responses/Failure" }
/me/events:
  get:
    operationId: listMyEvents
    summary: List the events that the caller organizes or staffs
    parameters:
      - {
          name: group,
          in: query,
          required: true,
          schema: { $ref: "#/components/schemas/EventGroup" },
        }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of events, latest first for `past` and soonest first otherwise.
        content: { application/json: { schema: { $ref: "#/components/schemas/EventSummaryList" } } }
      default: { $ref: "#/components/responses/Failure" }
/me/registrations:
  get:
    operationId: listMyRegistrations
    summary: List the caller's registrations with their events, latest event first
    parameters:
      - { name: endsAfter, in: query, schema: { type: string, format: date-time } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of registrations.
        content:
          { application/json: { schema: { $ref: "#/components/schemas/PlayerRegistrationList" } } }
      default: { $ref: "#/components/responses/Failure" }
