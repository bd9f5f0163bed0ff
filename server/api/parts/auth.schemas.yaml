SignInCode: { type: string, pattern: "^[0-9]{6}$" }
CodeRequest:
  type: object
  required: [email]
  properties:
    email: { $ref: "#/components/schemas/Email" }
CodeCredentials:
  type: object
  required: [email, code]
  properties:
    email: { $ref: "#/components/schemas/Email" }
    code: { $ref: "#/components/schemas/SignInCode" }
PasswordCredentials:
  type: object
  required: [email, password]
  properties:
    email: { $ref: "#/components/schemas/Email" }
    password: { type: string, minLength: 1 }
PasswordUpdate:
  type: object
  required: [code, password]
  properties:
    code: { $ref: "#/components/schemas/SignInCode" }
    password: { type: string, minLength: 8, description: At most 72 bytes in UTF-8. }
Session:
  type: object
  required: [token, user]
  properties:
    token: { type: string }
    user: { $ref: "#/components/schemas/User" }
Locale: { type: string, enum: [en, el] }
User:
  type: object
  required:
    [
      id,
      email,
      displayName,
      locale,
      hasPassword,
      notifyApprovals,
      notifyTeam,
      notifyEvents,
      createdAt,
    ]
  properties:
    id: { type: string, format: uuid }
    email: { $ref: "#/components/schemas/Email" }
    displayName: { type: string, description: Empty until the user has chosen one. }
    locale: { $ref: "#/components/schemas/Locale" }
    avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
    hasPassword: { type: boolean }
    notifyApprovals: { type: boolean }
    notifyTeam: { type: boolean }
    notifyEvents: { type: boolean }
    homeLat: { $ref: "#/components/schemas/Latitude" }
    homeLng: { $ref: "#/components/schemas/Longitude" }
    createdAt: { type: string, format: date-time }
UserUpdate:
  description: "`homeLat` and `homeLng` go together: two numbers, or two nulls to clear them."
  type: object
  properties:
    displayName: { type: string, minLength: 1, maxLength: 80 }
    locale: { $ref: "#/components/schemas/Locale" }
    notifyApprovals: { type: boolean }
    notifyTeam: { type: boolean }
    notifyEvents: { type: boolean }
    homeLat: { type: number, format: double, minimum: -90, maximum: 90, nullable: true }
    homeLng: { type: number, format: double, minimum: -180, maximum: 180, nullable: true }
DeletionBlocker:
  type: object
  required: [kind, id, name]
  properties:
    kind: { type: string, enum: [event, team] }
    id: { type: string, format: uuid }
    name: { type: string }
DeletionBlockerList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/DeletionBlocker" } }
