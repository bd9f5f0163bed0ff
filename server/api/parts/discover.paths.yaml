/discover/fields:
  get:
    operationId: listDiscoverFields
    summary: List the fields of the events that `GET /events` returns for the same filter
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
    responses:
      "200":
        description: Every matching field, by name. The list has no pages, because the map clusters all of it.
        content:
          { application/json: { schema: { $ref: "#/components/schemas/DiscoverFieldList" } } }
      default: { $ref: "#/components/responses/Failure" }
