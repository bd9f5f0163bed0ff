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
