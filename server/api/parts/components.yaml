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
