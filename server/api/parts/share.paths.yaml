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
