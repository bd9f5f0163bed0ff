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
Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
ImageUrl: { type: string, description: "A path on this server, such as `/images/{imageId}`." }
