DiscoverField:
  type: object
  required: [id, name, region, lat, lng, eventCount]
  properties:
    id: { type: string, format: uuid }
    name: { type: string }
    region: { type: string }
    lat: { $ref: "#/components/schemas/Latitude" }
    lng: { $ref: "#/components/schemas/Longitude" }
    eventCount: { type: integer, minimum: 1, description: The events that match the filter. }
DiscoverFieldList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/DiscoverField" } }
