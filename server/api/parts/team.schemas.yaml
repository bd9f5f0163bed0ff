TeamLinkType: { type: string, enum: [facebook, instagram, youtube, web] }
TeamLink:
  type: object
  required: [type, url]
  properties:
    type: { $ref: "#/components/schemas/TeamLinkType" }
    url: { type: string, minLength: 1, maxLength: 500, description: An http or https URL. }
TeamInput:
  type: object
  required: [name]
  properties:
    name: { type: string, minLength: 3, maxLength: 40 }
    description: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
    links:
      description: At most one link of each type.
      type: array
      maxItems: 4
      items: { $ref: "#/components/schemas/TeamLink" }
      x-go-type-skip-optional-pointer: true
TeamViewerRole: { type: string, enum: [captain, member, invitee, requester, none] }
TeamSummary:
  type: object
  required: [id, name, captainId, captainName, memberCount, joinRequestCount, viewerRole, createdAt]
  properties:
    id: { type: string, format: uuid }
    name: { type: string }
    logoUrl: { $ref: "#/components/schemas/ImageUrl" }
    captainId: { type: string, format: uuid }
    captainName: { type: string }
    memberCount: { type: integer, description: Includes invitees only for the captain. }
    joinRequestCount: { type: integer, description: Pending requests; 0 except for the captain. }
    viewerRole: { $ref: "#/components/schemas/TeamViewerRole" }
    createdAt: { type: string, format: date-time }
TeamSummaryList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/TeamSummary" } }
    nextCursor: { type: string }
Team:
  allOf:
    - $ref: "#/components/schemas/TeamSummary"
    - type: object
      required: [description, links, members, joinRequests]
      properties:
        description: { type: string }
        links: { type: array, items: { $ref: "#/components/schemas/TeamLink" } }
        members:
          description: All for the captain, the active ones for a member, the captain for others.
          type: array
          items: { $ref: "#/components/schemas/TeamMember" }
        joinRequests:
          description: The 100 oldest pending requests. Empty except for the captain.
          type: array
          items: { $ref: "#/components/schemas/JoinRequest" }
TeamMemberStatus: { type: string, enum: [pending_signup, active] }
TeamMemberRole: { type: string, enum: [captain, member] }
TeamMember:
  description: "`userId`, `displayName` and `avatarUrl` are absent until the member is active."
  type: object
  required: [id, teamId, status, role, addedAt]
  properties:
    id: { type: string, format: uuid }
    teamId: { type: string, format: uuid }
    userId: { type: string, format: uuid }
    displayName: { type: string }
    avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
    email: { type: string, description: Present only for the captain who typed it. }
    status: { $ref: "#/components/schemas/TeamMemberStatus" }
    role: { $ref: "#/components/schemas/TeamMemberRole" }
    addedAt: { type: string, format: date-time }
TeamInvitation:
  type: object
  required: [email]
  properties:
    email: { $ref: "#/components/schemas/Email" }
TeamInvitationBatch:
  type: object
  required: [emails]
  properties:
    emails:
      type: array
      minItems: 1
      maxItems: 200
      items: { $ref: "#/components/schemas/Email" }
TeamInvitationResult:
  type: object
  required: [invitedMembers, existingMembers]
  properties:
    invitedMembers: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
    existingMembers: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
CaptaincyTransfer:
  type: object
  required: [memberId]
  properties:
    memberId: { type: string, format: uuid }
JoinRequest:
  type: object
  required: [id, teamId, userId, displayName, createdAt]
  properties:
    id: { type: string, format: uuid }
    teamId: { type: string, format: uuid }
    userId: { type: string, format: uuid }
    displayName: { type: string }
    avatarUrl: { $ref: "#/components/schemas/ImageUrl" }
    createdAt: { type: string, format: date-time }
JoinRequestDecision:
  type: object
  required: [status]
  properties:
    status: { type: string, enum: [approved, declined] }
TeamEvent:
  type: object
  required: [id, title, status, arrivalAt, occupiedCount, pendingCount]
  properties:
    id: { type: string, format: uuid }
    title: { type: string }
    status: { $ref: "#/components/schemas/EventStatus" }
    arrivalAt: { type: string, format: date-time }
    occupiedCount: { type: integer, description: The team's approved and checked-in registrations. }
    pendingCount: { type: integer, description: The team's pending registrations. }
TeamEventList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/TeamEvent" } }
    nextCursor: { type: string }
TeamRegistration:
  description: What a captain may read of a registration that the team made.
  type: object
  required: [id, memberId, status]
  properties:
    id: { type: string, format: uuid }
    memberId: { type: string, format: uuid }
    status: { $ref: "#/components/schemas/RegistrationStatus" }
    waitlistPosition: { type: integer }
TeamRosterMember:
  allOf:
    - $ref: "#/components/schemas/TeamMember"
    - type: object
      required: [isRegisteredSeparately]
      properties:
        registration: { $ref: "#/components/schemas/TeamRegistration" }
        isRegisteredSeparately:
          description: The member registered alone or with another team. False for an invitee.
          type: boolean
TeamRoster:
  type: object
  required: [team, members]
  properties:
    team: { $ref: "#/components/schemas/TeamSummary" }
    members: { type: array, items: { $ref: "#/components/schemas/TeamRosterMember" } }
TeamRosterList:
  type: object
  required: [items]
  properties:
    items: { type: array, items: { $ref: "#/components/schemas/TeamRoster" } }
TeamRegistrationInput:
  type: object
  required: [teamId, memberIds]
  properties:
    teamId: { type: string, format: uuid }
    memberIds:
      type: array
      minItems: 1
      maxItems: 200
      items: { type: string, format: uuid }
SkippedTeamMember:
  type: object
  required: [memberId]
  properties:
    memberId: { type: string, format: uuid }
    reason:
      description: Absent for an invitee.
      type: string
      enum: [already_registered, rejected, not_member]
TeamRegistrationResult:
  type: object
  required: [createdRegistrations, skippedMembers]
  properties:
    createdRegistrations: { type: array, items: { $ref: "#/components/schemas/TeamRegistration" } }
    skippedMembers: { type: array, items: { $ref: "#/components/schemas/SkippedTeamMember" } }
