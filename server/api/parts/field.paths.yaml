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
  put:
    operationId: updateField
    summary: Replace a field of the caller
    description: >-
      A part with an `id` is updated, one without is added, and a stored part that is missing is
      removed. Removing a part with an upcoming published event is 409 `field_part_has_events`.
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/FieldInput" } } }
    responses:
      "200":
        description: The updated field.
        content: { application/json: { schema: { $ref: "#/components/schemas/Field" } } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteField
    summary: Delete a field of the caller with its drafts
    description: >-
      A field with past or cancelled events is archived. One with an upcoming published event is 409
      `field_has_events`.
    responses:
      "204": { description: The field is in no list any more. }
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
