/teams/{teamId}/logo:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  put:
    operationId: uploadTeamLogo
    summary: Replace the logo of a team
    tags: [non-json]
    requestBody:
      required: true
      content:
        multipart/form-data: { schema: { $ref: "#/components/schemas/ImageUpload" } }
    responses:
      "200":
        description: The team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteTeamLogo
    summary: Remove the logo of a team
    responses:
      "200":
        description: The team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
/me/avatar:
  put:
    operationId: uploadAvatar
    summary: Replace the caller's avatar
    tags: [non-json]
    requestBody:
      required: true
      content:
        multipart/form-data: { schema: { $ref: "#/components/schemas/ImageUpload" } }
    responses:
      "200":
        description: The user.
        content:
          application/json: { schema: { $ref: "#/components/schemas/User" } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteAvatar
    summary: Remove the caller's avatar
    responses:
      "200":
        description: The user.
        content:
          application/json: { schema: { $ref: "#/components/schemas/User" } }
      default: { $ref: "#/components/responses/Failure" }
/images/{imageId}:
  parameters:
    - { name: imageId, in: path, required: true, schema: { type: string, format: uuid } }
  get:
    operationId: getImage
    summary: Get a logo or an avatar
    tags: [non-json]
    security: []
    responses:
      "200":
        description: The image. Its content never changes, so it may be cached for a year.
        content:
          image/jpeg: { schema: { type: string, format: binary } }
          image/png: { schema: { type: string, format: binary } }
      default: { $ref: "#/components/responses/Failure" }
