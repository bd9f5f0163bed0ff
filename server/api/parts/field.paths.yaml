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
