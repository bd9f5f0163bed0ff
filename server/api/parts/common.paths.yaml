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
