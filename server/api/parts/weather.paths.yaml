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
