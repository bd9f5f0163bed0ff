openapi: 3.0.3
info:
  title: Enedra API
  version: 1.0.0
  description: |
    Ids are UUIDs and instants are RFC 3339. A list is `{ items, nextCursor? }`. Before validation,
    the strings of a request body are trimmed and normalized to NFC, and emails are lower-cased.
    A resource that the caller may not know about is 404; a forbidden action on a visible one is 403.
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        "200":
          description: The server is ready.
          content: { application/json: { schema: { $ref: "#/components/schemas/Health" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit code that is valid for 10 minutes
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CodeRequest" } } }
      responses:
        "204":
          description: The mail server accepted the email.
        default: { $ref: "#/components/responses/Failure" }

  /auth/code/verify:
    post:
      operationId: verifySignInCode
      summary: Sign in with an emailed code, creating the account on first use
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CodeCredentials" } } }
      responses:
        "200":
          description: A new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/login:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password
      security: []
      requestBody:
        required: true
        content:
          { application/json: { schema: { $ref: "#/components/schemas/PasswordCredentials" } } }
      responses:
        "200":
          description: A new session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Failure" }

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the session of the bearer token
      responses:
        "204":
          description: The session is revoked.
        default: { $ref: "#/components/responses/Failure" }

  /me:
    get:
      operationId: getMe
      summary: Get the caller's account
      responses:
        "200":
          description: The account.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Failure" }
    patch:
      operationId: updateMe
      summary: Change the given properties of the caller's account
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/UserUpdate" } } }
      responses:
        "200":
          description: The updated account.
          content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteMe
      summary: Delete the caller's account
      responses:
        "204":
          description: The account is erased. With blockers, the response is 409 `account_deletion_blocked`.
        default: { $ref: "#/components/responses/Failure" }

  /me/deletion-blockers:
    get:
      operationId: listDeletionBlockers
      summary: List the caller's upcoming published events and their teams with other members
      responses:
        "200":
          description: What prevents the deletion of the account.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/DeletionBlockerList" } } }
        default: { $ref: "#/components/responses/Failure" }

  /me/password:
    put:
      operationId: setPassword
      summary: Set the password with a fresh emailed code and revoke the other sessions
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordUpdate" } } }
      responses:
        "204":
          description: The password is set.
        default: { $ref: "#/components/responses/Failure" }

  /fields:
    post:
      operationId: createField
      summary: Create a field that the caller owns
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/FieldInput" } } }
      responses:
        "201":
          description: The new field.
          content: { application/json: { schema: { $ref: "#/components/schemas/Field" } } }
        default: { $ref: "#/components/responses/Failure" }

  /fields/{fieldId}:
    parameters: [{ $ref: "#/components/parameters/FieldId" }]
    get:
      operationId: getField
      summary: Get a field
      responses:
        "200":
          description: The field.
          content: { application/json: { schema: { $ref: "#/components/schemas/Field" } } }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateField
      summary: Replace a field of the caller
      description: >-
        A part with an `id` is updated, one without is added, and a stored part that is missing is
        removed. Removing a part with an upcoming published event is 409 `field_part_has_events`.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/FieldInput" } } }
      responses:
        "200":
          description: The updated field.
          content: { application/json: { schema: { $ref: "#/components/schemas/Field" } } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteField
      summary: Delete a field of the caller with its drafts
      description: >-
        A field with past or cancelled events is archived. One with an upcoming published event is 409
        `field_has_events`.
      responses:
        "204": { description: The field is in no list any more. }
        default: { $ref: "#/components/responses/Failure" }

  /me/fields:
    get:
      operationId: listMyFields
      summary: List the caller's fields, oldest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of fields.
          content: { application/json: { schema: { $ref: "#/components/schemas/FieldList" } } }
        default: { $ref: "#/components/responses/Failure" }

  /fields/{fieldId}/weather:
    parameters: [{ $ref: "#/components/parameters/FieldId" }]
    get:
      operationId: getFieldWeather
      summary: Get the forecast and the fire danger estimate of a field
      responses:
        "200":
          description: The forecast, older than an hour only while the source fails. Without one, the answer is 503 `weather_unavailable`.
          content: { application/json: { schema: { $ref: "#/components/schemas/FieldWeather" } } }
        default: { $ref: "#/components/responses/Failure" }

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
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EventSummaryList" } } }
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
        content:
          { application/json: { schema: { $ref: "#/components/schemas/EventCancellation" } } }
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
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EventSummaryList" } } }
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
            {
              application/json: { schema: { $ref: "#/components/schemas/PlayerRegistrationList" } },
            }
        default: { $ref: "#/components/responses/Failure" }

  /discover/fields:
    get:
      operationId: listDiscoverFields
      summary: List every field that has an open event on the given dates
      parameters:
        - { name: startDate, in: query, schema: { type: string, format: date } }
        - { name: endDate, in: query, schema: { type: string, format: date } }
      responses:
        "200":
          description: Every matching field, by name. The list has no pages, because the map clusters all of it.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/DiscoverFieldList" } } }
        default: { $ref: "#/components/responses/Failure" }

  /share/events/{eventId}:
    parameters: [{ $ref: "#/components/parameters/EventId" }]
    get:
      operationId: getEventSharePage
      summary: Get the web page that opens an event in the app
      tags: [non-json]
      security: []
      responses:
        "200":
          description: The title, date and field of the event, with a link to the app.
          content: { text/html: { schema: { type: string } } }
        "404":
          description: The event is a draft, was deleted or never existed.
          content: { text/html: { schema: { type: string } } }
        default: { $ref: "#/components/responses/Failure" }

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
          content:
            { application/json: { schema: { $ref: "#/components/schemas/RegistrationList" } } }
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
        content:
          { application/json: { schema: { $ref: "#/components/schemas/AnnouncementInput" } } }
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
          content:
            { application/json: { schema: { $ref: "#/components/schemas/EventStaffMember" } } }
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

  /teams:
    get:
      operationId: listTeams
      summary: List teams, newest first
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 80 } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of the teams whose name has every word of `search`, in any case or accents.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamSummaryList" } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTeam
      summary: Create a team with the caller as its captain
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamInput" } }
      responses:
        "201":
          description: The team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }

  /me/teams:
    get:
      operationId: listMyTeams
      summary: List the teams that the caller is in, is invited to or asked to join
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of teams, newest first.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamSummaryList" } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    get:
      operationId: getTeam
      summary: Get a team
      responses:
        "200":
          description: The team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateTeam
      summary: Replace the name, description and links of a team
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamInput" } }
      responses:
        "200":
          description: The updated team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteTeam
      summary: Delete a team, or archive it when others have history with it
      responses:
        "204":
          description: The team has left every list. Its registrations stay valid.
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/join:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    post:
      operationId: joinTeam
      summary: Accept the caller's invitation, or ask to join when there is none
      responses:
        "200":
          description: The team, whose `viewerRole` states the result.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/leave:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    post:
      operationId: leaveTeam
      summary: Leave a team, decline its invitation or withdraw a join request
      responses:
        "204":
          description: Declining also cancels the upcoming registrations that the team made for the caller.
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/join-requests/{joinRequestId}/decision:
    parameters:
      - $ref: "#/components/parameters/TeamId"
      - { name: joinRequestId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: decideJoinRequest
      summary: Approve or decline a join request
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/JoinRequestDecision" } }
      responses:
        "204":
          description: The request has the given status.
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/members:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    post:
      operationId: inviteTeamMember
      summary: Invite one email
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamInvitation" } }
      responses:
        "201":
          description: The member, which is the same with and without an account. Inviting twice returns the existing one.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamMember" } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/invitations:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    post:
      operationId: inviteTeamMembers
      summary: Invite a list of emails, all or none
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamInvitationBatch" } }
      responses:
        "200":
          description: The new and the existing members.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamInvitationResult" } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/members/{memberId}:
    parameters:
      - $ref: "#/components/parameters/TeamId"
      - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: removeTeamMember
      summary: Remove a member or withdraw an invitation
      responses:
        "204":
          description: Withdrawing also cancels the upcoming registrations that the team made for the invitee.
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/captain:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    put:
      operationId: transferCaptaincy
      summary: Make an active member the captain
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/CaptaincyTransfer" } }
      responses:
        "204":
          description: The caller is now a member.
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/events:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    get:
      operationId: listTeamEvents
      summary: List for its captain the events that a team registered for, latest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of events.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamEventList" } }
        default: { $ref: "#/components/responses/Failure" }

  /events/{eventId}/team-registrations:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: listTeamRosters
      summary: List the teams that the caller captains, with each member's registration
      responses:
        "200":
          description: One roster per team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamRosterList" } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: registerTeam
      summary: Register members of a team in one transaction, in the order of memberIds
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamRegistrationInput" } }
      responses:
        "201":
          description: The created registrations and the skipped members.
          content:
            application/json: { schema: { $ref: "#/components/schemas/TeamRegistrationResult" } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/logo:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    put:
      operationId: uploadTeamLogo
      summary: Replace the logo of a team
      tags: [non-json]
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: "#/components/schemas/ImageUpload" } }
      responses:
        "200":
          description: The team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteTeamLogo
      summary: Remove the logo of a team
      responses:
        "200":
          description: The team.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Team" } }
        default: { $ref: "#/components/responses/Failure" }

  /me/avatar:
    put:
      operationId: uploadAvatar
      summary: Replace the caller's avatar
      tags: [non-json]
      requestBody:
        required: true
        content:
          multipart/form-data: { schema: { $ref: "#/components/schemas/ImageUpload" } }
      responses:
        "200":
          description: The user.
          content:
            application/json: { schema: { $ref: "#/components/schemas/User" } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteAvatar
      summary: Remove the caller's avatar
      responses:
        "200":
          description: The user.
          content:
            application/json: { schema: { $ref: "#/components/schemas/User" } }
        default: { $ref: "#/components/responses/Failure" }

  /images/{imageId}:
    parameters:
      - { name: imageId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getImage
      summary: Get a logo or an avatar
      tags: [non-json]
      security: []
      responses:
        "200":
          description: The image. Its content never changes, so it may be cached for a year.
          content:
            image/jpeg: { schema: { type: string, format: binary } }
            image/png: { schema: { type: string, format: binary } }
        default: { $ref: "#/components/responses/Failure" }

  /teams/{teamId}/incidents:
    parameters:
      - $ref: "#/components/parameters/TeamId"
    get:
      operationId: listTeamIncidents
      summary: List the incidents of a team for its captain, latest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of incidents.
          content:
            application/json: { schema: { $ref: "#/components/schemas/IncidentList" } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createTeamIncident
      summary: Record a team incident
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/IncidentInput" } }
      responses:
        "201":
          description: The incident.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Incident" } }
        default: { $ref: "#/components/responses/Failure" }

  /events/{eventId}/incidents:
    parameters:
      - $ref: "#/components/parameters/EventId"
    get:
      operationId: listEventIncidents
      summary: List the organizer's own and the linked team incidents of an event, latest first
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of incidents.
          content:
            application/json: { schema: { $ref: "#/components/schemas/IncidentList" } }
        default: { $ref: "#/components/responses/Failure" }
    post:
      operationId: createEventIncident
      summary: Record an incident that only the organizer can read
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/IncidentInput" } }
      responses:
        "201":
          description: The incident.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Incident" } }
        default: { $ref: "#/components/responses/Failure" }

  /incidents/{incidentId}:
    parameters:
      - { name: incidentId, in: path, required: true, schema: { type: string, format: uuid } }
    get:
      operationId: getIncident
      summary: Get an incident
      responses:
        "200":
          description: The incident.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Incident" } }
        default: { $ref: "#/components/responses/Failure" }
    put:
      operationId: updateIncident
      summary: Replace an incident
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: "#/components/schemas/IncidentInput" } }
      responses:
        "200":
          description: The updated incident.
          content:
            application/json: { schema: { $ref: "#/components/schemas/Incident" } }
        default: { $ref: "#/components/responses/Failure" }
    delete:
      operationId: deleteIncident
      summary: Delete an incident
      responses:
        "204":
          description: The incident is deleted.
        default: { $ref: "#/components/responses/Failure" }

  /me/notifications:
    get:
      operationId: listMyNotifications
      summary: List the caller's notifications, newest first, in the language of Accept-Language
      parameters:
        - { name: unreadOnly, in: query, schema: { type: boolean } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page of notifications.
          content:
            { application/json: { schema: { $ref: "#/components/schemas/NotificationList" } } }
        default: { $ref: "#/components/responses/Failure" }

  /me/notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Mark every notification of the caller as read
      responses:
        "204": { description: No notification is unread. }
        default: { $ref: "#/components/responses/Failure" }

  /notifications/{notificationId}/read:
    parameters:
      - { name: notificationId, in: path, required: true, schema: { type: string, format: uuid } }
    post:
      operationId: markNotificationRead
      summary: Mark one notification as read
      responses:
        "204": { description: "The notification is read. Repeating the request keeps `readAt`." }
        default: { $ref: "#/components/responses/Failure" }

  /ws:
    get:
      operationId: openWebSocket
      summary: Open the WebSocket that reports changes
      description: |
        A client that cannot set the Authorization header offers two subprotocols: `bearer`, then the
        token. The server sends each `RealtimeMessage` as a text frame and expects only pongs. Close
        code 1008 means that the session is revoked; after any other, reconnect.
      tags: [non-json]
      responses:
        "101": { description: The connection is a WebSocket. }
        default: { $ref: "#/components/responses/Failure" }

components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    EventId: { name: eventId, in: path, required: true, schema: { type: string, format: uuid } }
    FieldId: { name: fieldId, in: path, required: true, schema: { type: string, format: uuid } }
    TeamId: { name: teamId, in: path, required: true, schema: { type: string, format: uuid } }
    RegistrationId:
      { name: registrationId, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 400 }
    Limit:
      name: limit
      in: query
      description: The page size, 100 when omitted.
      schema: { type: integer, minimum: 1, maximum: 100 }
  responses:
    Failure:
      description: The request was refused or failed.
      content: { application/json: { schema: { $ref: "#/components/schemas/Error" } } }
  schemas:
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Error:
      type: object
      required: [code, message, detail]
      properties:
        code: { type: string }
        message: { type: string, description: "For the user, in the language of Accept-Language." }
        detail: { type: string, description: Technical English. }
        fieldErrors: { type: array, items: { $ref: "#/components/schemas/FieldError" } }
        conflicts:
          description: Present with the code `booking_conflict`.
          type: array
          items: { $ref: "#/components/schemas/FieldPartBooking" }
        existingCheckIn: { $ref: "#/components/schemas/CheckIn" }
    FieldError:
      type: object
      required: [field, message]
      properties:
        field: { type: string, description: "A dotted JSON path or a parameter name." }
        message: { type: string }
    Email: { type: string, format: email, maxLength: 254, x-go-type: string }
    CreationId:
      description: >-
        The id of a new resource, chosen by the client. A POST that repeats it updates that resource,
        so a retry after a lost response creates no second one. A PUT ignores it.
      type: string
      format: uuid
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    ImageUrl: { type: string, description: "A path on this server, such as `/images/{imageId}`." }

    SignInCode: { type: string, pattern: "^[0-9]{6}$" }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    CodeCredentials:
      type: object
      required: [email, code]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        code: { $ref: "#/components/schemas/SignInCode" }
    PasswordCredentials:
      type: object
      required: [email, password]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        password: { type: string, minLength: 1 }
    PasswordUpdate:
      type: object
      required: [code, password]
      properties:
        code: { $ref: "#/components/schemas/SignInCode" }
        password: { type: string, minLength: 8, description: At most 72 bytes in UTF-8. }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/User" }
    Locale: { type: string, enum: [en, el] }
    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          locale,
          hasPassword,
          notifyApprovals,
          notifyTeam,
          notifyEvents,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { $ref: "#/components/schemas/Email" }
        displayName: { type: string, description: Empty until the user has chosen one. }
        locale: { $ref: "#/components/schemas/Locale" }
        avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
        hasPassword: { type: boolean }
        notifyApprovals: { type: boolean }
        notifyTeam: { type: boolean }
        notifyEvents: { type: boolean }
        homeLat: { $ref: "#/components/schemas/Latitude" }
        homeLng: { $ref: "#/components/schemas/Longitude" }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      description: "`homeLat` and `homeLng` go together: two numbers, or two nulls to clear them."
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 80 }
        locale: { $ref: "#/components/schemas/Locale" }
        notifyApprovals: { type: boolean }
        notifyTeam: { type: boolean }
        notifyEvents: { type: boolean }
        homeLat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
        homeLng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
    DeletionBlocker:
      type: object
      required: [kind, id, name]
      properties:
        kind: { type: string, enum: [event, team] }
        id: { type: string, format: uuid }
        name: { type: string }
    DeletionBlockerList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DeletionBlocker" } }

    Polygon:
      description: >-
        A GeoJSON polygon with one closed ring of at most 500 distinct `[lng, lat]` positions. The ring
        encloses an area and neither crosses nor touches itself.
      type: object
      x-go-type: json.RawMessage
      x-go-type-skip-optional-pointer: true
      additionalProperties: false
      required: [type, coordinates]
      properties:
        type: { type: string, enum: [Polygon] }
        coordinates:
          type: array
          minItems: 1
          maxItems: 1
          items:
            type: array
            minItems: 4
            maxItems: 501
            items:
              type: array
              minItems: 2
              maxItems: 2
              items: { type: number, format: double, minimum: -180, maximum: 180 }
    HotspotType: { type: string, enum: [play_area, parking, safe_zone, toilet, chrono, other] }
    HotspotInput:
      type: object
      required: [name, type, lat, lng]
      properties:
        name: { type: string, maxLength: 80 }
        type: { $ref: "#/components/schemas/HotspotType" }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
    Hotspot:
      allOf:
        - $ref: "#/components/schemas/HotspotInput"
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    FieldPartInput:
      type: object
      required: [name]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: The stored part to update. Creation ignores it.,
          }
        name: { type: string, minLength: 1, maxLength: 80 }
        polygon: { $ref: "#/components/schemas/Polygon" }
    FieldPart:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        polygon: { $ref: "#/components/schemas/Polygon" }
    FieldInput:
      type: object
      required: [name, region, lat, lng]
      properties:
        id: { $ref: "#/components/schemas/CreationId" }
        name: { type: string, minLength: 1, maxLength: 80 }
        region: { type: string, minLength: 1, maxLength: 80 }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        boundary: { $ref: "#/components/schemas/Polygon" }
        parts:
          description: Without parts, the field gets one part with its own name and boundary.
          type: array
          maxItems: 50
          x-go-type-skip-optional-pointer: true
          items: { $ref: "#/components/schemas/FieldPartInput" }
        hotspots:
          type: array
          maxItems: 200
          x-go-type-skip-optional-pointer: true
          items: { $ref: "#/components/schemas/HotspotInput" }
    FieldSummary:
      type: object
      required: [id, name, region, lat, lng]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        region: { type: string }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        boundary: { $ref: "#/components/schemas/Polygon" }
    Field:
      allOf:
        - $ref: "#/components/schemas/FieldSummary"
        - type: object
          required: [parts, hotspots]
          properties:
            ownerId: { type: string, format: uuid }
            parts: { type: array, items: { $ref: "#/components/schemas/FieldPart" } }
            hotspots: { type: array, items: { $ref: "#/components/schemas/Hotspot" } }
    FieldList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Field" } }
        nextCursor: { type: string }

    WeatherCondition:
      type: string
      enum: [clear, partly_cloudy, overcast, fog, drizzle, rain, snow, thunderstorm, unknown]
    FireDangerBand: { type: string, enum: [low, moderate, high, very_high] }
    FireDanger:
      description: An estimate. It is omitted when one of its inputs is missing.
      type: object
      required: [score, band]
      properties:
        score: { type: integer, minimum: 0, maximum: 100 }
        band: { $ref: "#/components/schemas/FireDangerBand" }
    WeatherPoint:
      description: The weather at one time. A value that the source lacks is omitted.
      type: object
      required: [time, condition, isNight]
      properties:
        time: { type: string, format: date-time }
        condition: { $ref: "#/components/schemas/WeatherCondition" }
        isNight: { type: boolean }
        temperatureC: { type: number, format: double }
        humidityPercent: { type: number, format: double }
        windKmh: { type: number, format: double }
        rainProbabilityPercent: { type: number, format: double }
    WeatherDay:
      description: The weather of one Athens date. `fireDanger` is that of its worst remaining hour.
      type: object
      required: [date, condition]
      properties:
        date: { type: string, format: date }
        condition: { $ref: "#/components/schemas/WeatherCondition" }
        minTemperatureC: { type: number, format: double }
        maxTemperatureC: { type: number, format: double }
        rainProbabilityPercent: { type: number, format: double }
        fireDanger: { $ref: "#/components/schemas/FireDanger" }
    FieldWeather:
      type: object
      required: [fetchedAt, current, hours, days]
      properties:
        fetchedAt: { type: string, format: date-time }
        current: { $ref: "#/components/schemas/WeatherPoint" }
        recentRainMm: { type: number, format: double, description: The rain of the last 72 hours. }
        fireDanger: { $ref: "#/components/schemas/FireDanger" }
        hours:
          description: From the current hour.
          type: array
          maxItems: 24
          items: { $ref: "#/components/schemas/WeatherPoint" }
        days:
          description: From today.
          type: array
          maxItems: 10
          items: { $ref: "#/components/schemas/WeatherDay" }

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
        magCapacity:
          { type: integer, minimum: 1, maximum: 10000, description: Unlimited when omitted. }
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
            [
              fieldId,
              fieldPartIds,
              title,
              capacity,
              feeCents,
              approvalMode,
              weaponRules,
              grenadeRules,
            ]
          properties:
            id: { $ref: "#/components/schemas/CreationId" }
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

    DiscoverField:
      type: object
      required: [id, name, region, lat, lng, eventCount]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        region: { type: string }
        lat: { $ref: "#/components/schemas/Latitude" }
        lng: { $ref: "#/components/schemas/Longitude" }
        eventCount: { type: integer, minimum: 1, description: The open events on those dates. }
    DiscoverFieldList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          x-go-type: json.RawMessage
          items: { $ref: "#/components/schemas/DiscoverField" }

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

    Attendee:
      type: object
      required: [id, bookingCode]
      properties:
        id: { type: string, format: uuid, description: The id of the registration. }
        bookingCode: { type: string }
        displayName: { type: string, description: Omitted for a player without an account. }
        email:
          type: string
          description: Only for the organizer, and only in place of a missing `displayName`.
        teamName: { type: string }
    AttendeeListEvent:
      type: object
      required: [id, title, status, arrivalAt, endAt, isOrganizer, weaponRules]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: "#/components/schemas/EventStatus" }
        arrivalAt: { type: string, format: date-time }
        endAt: { type: string, format: date-time }
        isOrganizer: { type: boolean, description: False when the caller is a staff member. }
        weaponRules: { type: array, items: { $ref: "#/components/schemas/WeaponRule" } }
    AttendeeList:
      type: object
      required: [event, digest]
      properties:
        event: { $ref: "#/components/schemas/AttendeeListEvent" }
        digest: { type: string, description: A hash of `items`. A check-in does not change it. }
        items:
          description: Omitted when `digest` equals `knownDigest`.
          type: array
          items: { $ref: "#/components/schemas/Attendee" }
    ScanInput:
      type: object
      required: [id, bookingCode, fps, bbWeightG, role, scannedAt]
      properties:
        id:
          type: string
          format: uuid
          description: Generated by the device. Repeating an upload succeeds and changes nothing.
        bookingCode: { type: string, pattern: "^[A-HJ-NP-Z2-9]{10}$" }
        fps: { type: integer, minimum: 50, maximum: 1000 }
        bbWeightG:
          description: Rounded to 2 decimals.
          type: number
          format: double
          minimum: 0.12
          maximum: 0.48
        role: { $ref: "#/components/schemas/WeaponCategory" }
        scannedAt: { type: string, format: date-time }
    ChronoReading:
      description: "`maxFps` and `maxJoules` are the limits that applied; a role that was not allowed has none."
      type: object
      required: [id, role, fps, bbWeightG, joules, isOverLimit, measuredAt]
      properties:
        id: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/WeaponCategory" }
        fps: { type: integer }
        bbWeightG: { type: number, format: double }
        joules: { type: number, format: double }
        maxFps: { type: integer }
        maxJoules: { type: number, format: double }
        isOverLimit: { type: boolean }
        measuredAt: { type: string, format: date-time }
    CheckIn:
      description: "`role`, `fps` and `bbWeightG` are those of the scan that created it."
      type: object
      required:
        - id
        - eventId
        - registrationId
        - role
        - fps
        - bbWeightG
        - isOverLimit
        - readings
        - scannedAt
        - syncedAt
        - revision
      properties:
        id: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        registrationId: { type: string, format: uuid }
        role: { $ref: "#/components/schemas/WeaponCategory" }
        fps: { type: integer }
        bbWeightG: { type: number, format: double }
        isOverLimit:
          type: boolean
          description: True when the latest reading of any role is over the limit.
        readings:
          description: Oldest first.
          type: array
          items: { $ref: "#/components/schemas/ChronoReading" }
        scannedBy:
          { type: string, format: uuid, description: Omitted after that account is deleted. }
        scannedByName: { type: string }
        scannedAt: { type: string, format: date-time, description: The clock of the device. }
        syncedAt: { type: string, format: date-time, description: The clock of the server. }
        undoneAt: { type: string, format: date-time }
        revision: { type: integer, format: int64, description: Increases with every change. }
    CheckInList:
      type: object
      required: [items, hasMore]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/CheckIn" } }
        hasMore: { type: boolean }
    CheckInHistoryEntry:
      allOf:
        - $ref: "#/components/schemas/CheckIn"
        - type: object
          required: [eventTitle, isEventArchived, fieldName]
          properties:
            eventTitle: { type: string }
            isEventArchived: { type: boolean }
            fieldName: { type: string }
    CheckInTotals:
      type: object
      required: [checkInCount, fieldCount]
      properties:
        checkInCount: { type: integer }
        fieldCount: { type: integer }
        mostFrequentRole: { $ref: "#/components/schemas/WeaponCategory" }
    CheckInHistory:
      type: object
      required: [items, totals]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/CheckInHistoryEntry" } }
        totals: { $ref: "#/components/schemas/CheckInTotals" }
        nextCursor: { type: string }
    EventStaffInput:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    EventStaffMember:
      type: object
      required: [id, email, addedAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        addedAt: { type: string, format: date-time }
    EventStaffList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/EventStaffMember" } }

    TeamLinkType: { type: string, enum: [facebook, instagram, youtube, web] }
    TeamLink:
      type: object
      required: [type, url]
      properties:
        type: { $ref: "#/components/schemas/TeamLinkType" }
        url: { type: string, minLength: 1, maxLength: 500, description: An http or https URL. }
    TeamInput:
      type: object
      required: [name]
      properties:
        id: { $ref: "#/components/schemas/CreationId" }
        name: { type: string, minLength: 3, maxLength: 40 }
        description: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        links:
          description: At most one link of each type.
          type: array
          maxItems: 4
          items: { $ref: "#/components/schemas/TeamLink" }
          x-go-type-skip-optional-pointer: true
    TeamViewerRole: { type: string, enum: [captain, member, invitee, requester, none] }
    TeamSummary:
      type: object
      required:
        [id, name, captainId, captainName, memberCount, joinRequestCount, viewerRole, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        logoUrl: { $ref: "#/components/schemas/ImageUrl" }
        captainId: { type: string, format: uuid }
        captainName: { type: string }
        memberCount: { type: integer, description: Includes invitees only for the captain. }
        joinRequestCount:
          { type: integer, description: Pending requests; 0 except for the captain. }
        viewerRole: { $ref: "#/components/schemas/TeamViewerRole" }
        createdAt: { type: string, format: date-time }
    TeamSummaryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TeamSummary" } }
        nextCursor: { type: string }
    Team:
      allOf:
        - $ref: "#/components/schemas/TeamSummary"
        - type: object
          required: [description, links, members, joinRequests]
          properties:
            description: { type: string }
            links: { type: array, items: { $ref: "#/components/schemas/TeamLink" } }
            members:
              description: All for the captain, the active ones for a member, the captain for others.
              type: array
              items: { $ref: "#/components/schemas/TeamMember" }
            joinRequests:
              description: The 100 oldest pending requests. Empty except for the captain.
              type: array
              items: { $ref: "#/components/schemas/JoinRequest" }
    TeamMemberStatus: { type: string, enum: [pending_signup, active] }
    TeamMemberRole: { type: string, enum: [captain, member] }
    TeamMember:
      description: "`userId`, `displayName` and `avatarUrl` are absent until the member is active."
      type: object
      required: [id, teamId, status, role, addedAt]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
        email: { type: string, description: Present only for the captain who typed it. }
        status: { $ref: "#/components/schemas/TeamMemberStatus" }
        role: { $ref: "#/components/schemas/TeamMemberRole" }
        addedAt: { type: string, format: date-time }
    TeamInvitation:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    TeamInvitationBatch:
      type: object
      required: [emails]
      properties:
        emails:
          type: array
          minItems: 1
          maxItems: 200
          items: { $ref: "#/components/schemas/Email" }
    TeamInvitationResult:
      type: object
      required: [invitedMembers, existingMembers]
      properties:
        invitedMembers: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
        existingMembers: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
    CaptaincyTransfer:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
    JoinRequest:
      type: object
      required: [id, teamId, userId, displayName, createdAt]
      properties:
        id: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        displayName: { type: string }
        avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
        createdAt: { type: string, format: date-time }
    JoinRequestDecision:
      type: object
      required: [status]
      properties:
        status: { type: string, enum: [approved, declined] }
    TeamEvent:
      type: object
      required: [id, title, status, arrivalAt, occupiedCount, pendingCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        status: { $ref: "#/components/schemas/EventStatus" }
        arrivalAt: { type: string, format: date-time }
        occupiedCount:
          { type: integer, description: The team's approved and checked-in registrations. }
        pendingCount: { type: integer, description: The team's pending registrations. }
    TeamEventList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TeamEvent" } }
        nextCursor: { type: string }
    TeamRegistration:
      description: What a captain may read of a registration that the team made.
      type: object
      required: [id, memberId, status]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/RegistrationStatus" }
        waitlistPosition: { type: integer }
    TeamRosterMember:
      allOf:
        - $ref: "#/components/schemas/TeamMember"
        - type: object
          required: [isRegisteredSeparately]
          properties:
            registration: { $ref: "#/components/schemas/TeamRegistration" }
            isRegisteredSeparately:
              description: The member registered alone or with another team. False for an invitee.
              type: boolean
    TeamRoster:
      type: object
      required: [team, members]
      properties:
        team: { $ref: "#/components/schemas/TeamSummary" }
        members: { type: array, items: { $ref: "#/components/schemas/TeamRosterMember" } }
    TeamRosterList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TeamRoster" } }
    TeamRegistrationInput:
      type: object
      required: [teamId, memberIds]
      properties:
        teamId: { type: string, format: uuid }
        memberIds:
          type: array
          minItems: 1
          maxItems: 200
          items: { type: string, format: uuid }
    SkippedTeamMember:
      type: object
      required: [memberId]
      properties:
        memberId: { type: string, format: uuid }
        reason:
          description: Absent for an invitee.
          type: string
          enum: [already_registered, rejected, not_member]
    TeamRegistrationResult:
      type: object
      required: [createdRegistrations, skippedMembers]
      properties:
        createdRegistrations:
          { type: array, items: { $ref: "#/components/schemas/TeamRegistration" } }
        skippedMembers: { type: array, items: { $ref: "#/components/schemas/SkippedTeamMember" } }

    ImageUpload:
      type: object
      required: [image]
      properties:
        image:
          description: A JPEG, PNG or WebP file of at most 8 MiB and 50 megapixels.
          type: string
          format: binary

    IncidentSeverity: { type: string, enum: [low, medium, high] }
    IncidentVisibility: { type: string, enum: [team, organizer] }
    IncidentInput:
      type: object
      required: [occurredAt, severity, text]
      properties:
        id: { $ref: "#/components/schemas/CreationId" }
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
