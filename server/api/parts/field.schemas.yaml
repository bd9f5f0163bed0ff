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
    id: { type: string, format: uuid, description: The stored part to update. Creation ignores it. }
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
