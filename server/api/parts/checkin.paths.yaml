/events/{eventId}/attendees:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  get:
    operationId: getAttendeeList
    summary: Download the approved players and the weapon rules, for the organizer and staff
    parameters:
      - name: knownDigest
        in: query
        description: The `digest` of the list that the caller has stored.
        schema: { type: string, maxLength: 64 }
    responses:
      "200":
        description: The whole list in one response, so that it is a consistent snapshot.
        content: { application/json: { schema: { $ref: "#/components/schemas/AttendeeList" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/attendees/{registrationId}/booking-code:
  parameters:
    - $ref: "#/components/parameters/EventId"
    - $ref: "#/components/parameters/RegistrationId"
  post:
    operationId: reissueBookingCode
    summary: Replace a booking code and notify the player, as the organizer
    responses:
      "200":
        description: The attendee with the new code.
        content: { application/json: { schema: { $ref: "#/components/schemas/Attendee" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/check-ins:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: createCheckIn
    summary: Check a player in, as the organizer or staff
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/ScanInput" } } }
    responses:
      "201":
        description: >-
          The check-in. Another scan of the same ticket gets 409 `already_checked_in` with
          `existingCheckIn`.
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckIn" } } }
      default: { $ref: "#/components/responses/Failure" }
  get:
    operationId: listCheckIns
    summary: List check-ins, undone ones included, by ascending revision, for the organizer and staff
    parameters:
      - name: afterRevision
        in: query
        description: The `revision` of the last item that the caller has received from this list.
        schema: { type: integer, format: int64, minimum: 0 }
    responses:
      "200":
        description: Up to 100 check-ins.
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckInList" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/check-ins/{checkInId}/undo:
  parameters:
    - $ref: "#/components/parameters/EventId"
    - { name: checkInId, in: path, required: true, schema: { type: string, format: uuid } }
  post:
    operationId: undoCheckIn
    summary: Return a checked-in registration to approved, as the organizer
    responses:
      "200":
        description: The check-in with `undoneAt`.
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckIn" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/chrono-readings:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  post:
    operationId: addChronoReading
    summary: Add a re-test or a sidearm to the check-in of a ticket, as the organizer or staff
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/ScanInput" } } }
    responses:
      "201":
        description: The check-in with all of its readings.
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckIn" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/staff:
  parameters: [{ $ref: "#/components/parameters/EventId" }]
  get:
    operationId: listEventStaff
    summary: List the staff of an event for its organizer, oldest first
    responses:
      "200":
        description: All staff members.
        content: { application/json: { schema: { $ref: "#/components/schemas/EventStaffList" } } }
      default: { $ref: "#/components/responses/Failure" }
  post:
    operationId: addEventStaffMember
    summary: Name a staff member by email, as the organizer
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/EventStaffInput" } } }
    responses:
      "201":
        description: The same with and without an account. Adding twice returns the existing member.
        content: { application/json: { schema: { $ref: "#/components/schemas/EventStaffMember" } } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/staff/{staffMemberId}:
  parameters:
    - $ref: "#/components/parameters/EventId"
    - { name: staffMemberId, in: path, required: true, schema: { type: string, format: uuid } }
  delete:
    operationId: removeEventStaffMember
    summary: Remove a staff member, as the organizer
    responses:
      "204": { description: The member was removed. Their check-ins stay. }
      default: { $ref: "#/components/responses/Failure" }
/me/check-ins:
  get:
    operationId: getCheckInHistory
    summary: List the caller's check-ins, newest first
    parameters:
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of check-ins, with the totals of all pages.
        content: { application/json: { schema: { $ref: "#/components/schemas/CheckInHistory" } } }
      default: { $ref: "#/components/responses/Failure" }
