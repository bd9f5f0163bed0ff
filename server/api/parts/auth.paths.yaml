/auth/code/request:
  post:
    operationId: requestSignInCode
    summary: Email a six-digit code that is valid for 10 minutes
    security: []
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/CodeRequest" } } }
    responses:
      "204":
        description: The mail server accepted the email.
      default: { $ref: "#/components/responses/Failure" }
/auth/code/verify:
  post:
    operationId: verifySignInCode
    summary: Sign in with an emailed code, creating the account on first use
    security: []
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/CodeCredentials" } } }
    responses:
      "200":
        description: A new session.
        content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
      default: { $ref: "#/components/responses/Failure" }
/auth/login:
  post:
    operationId: signInWithPassword
    summary: Sign in with a password
    security: []
    requestBody:
      required: true
      content:
        { application/json: { schema: { $ref: "#/components/schemas/PasswordCredentials" } } }
    responses:
      "200":
        description: A new session.
        content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
      default: { $ref: "#/components/responses/Failure" }
/auth/logout:
  post:
    operationId: signOut
    summary: Revoke the session of the bearer token
    responses:
      "204":
        description: The session is revoked.
      default: { $ref: "#/components/responses/Failure" }
/me:
  get:
    operationId: getMe
    summary: Get the caller's account
    responses:
      "200":
        description: The account.
        content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
      default: { $ref: "#/components/responses/Failure" }
  patch:
    operationId: updateMe
    summary: Change the given properties of the caller's account
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/UserUpdate" } } }
    responses:
      "200":
        description: The updated account.
        content: { application/json: { schema: { $ref: "#/components/schemas/User" } } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteMe
    summary: Delete the caller's account
    responses:
      "204":
        description: The account is erased. With blockers, the response is 409 `account_deletion_blocked`.
      default: { $ref: "#/components/responses/Failure" }
/me/deletion-blockers:
  get:
    operationId: listDeletionBlockers
    summary: List the caller's upcoming published events and their teams with other members
    responses:
      "200":
        description: What prevents the deletion of the account.
        content:
          { application/json: { schema: { $ref: "#/components/schemas/DeletionBlockerList" } } }
      default: { $ref: "#/components/responses/Failure" }
/me/password:
  put:
    operationId: setPassword
    summary: Set the password with a fresh emailed code and revoke the other sessions
    requestBody:
      required: true
      content: { application/json: { schema: { $ref: "#/components/schemas/PasswordUpdate" } } }
    responses:
      "204":
        description: The password is set.
      default: { $ref: "#/components/responses/Failure" }
