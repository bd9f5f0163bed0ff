/teams:
  get:
    operationId: listTeams
    summary: List teams, newest first
    parameters:
      - { name: search, in: query, schema: { type: string, maxLength: 80 } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of the teams whose name has every word of `search`, in any case or accents.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamSummaryList" } }
      default: { $ref: "#/components/responses/Failure" }
  post:
    operationId: createTeam
    summary: Create a team with the caller as its captain
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/TeamInput" } }
    responses:
      "201":
        description: The team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
/me/teams:
  get:
    operationId: listMyTeams
    summary: List the teams that the caller is in, is invited to or asked to join
    parameters:
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of teams, newest first.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamSummaryList" } }
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  get:
    operationId: getTeam
    summary: Get a team
    responses:
      "200":
        description: The team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
  put:
    operationId: updateTeam
    summary: Replace the name, description and links of a team
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/TeamInput" } }
    responses:
      "200":
        description: The updated team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
  delete:
    operationId: deleteTeam
    summary: Delete a team, or archive it when others have history with it
    responses:
      "204":
        description: The team has left every list. Its registrations stay valid.
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/join:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  post:
    operationId: joinTeam
    summary: Accept the caller's invitation, or ask to join when there is none
    responses:
      "200":
        description: The team, whose `viewerRole` states the result.
        content:
          application/json: { schema: { $ref: "#/components/schemas/Team" } }
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/leave:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  post:
    operationId: leaveTeam
    summary: Leave a team, decline its invitation or withdraw a join request
    responses:
      "204":
        description: Declining also cancels the upcoming registrations that the team made for the caller.
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/join-requests/{joinRequestId}/decision:
  parameters:
    - $ref: "#/components/parameters/TeamId"
    - { name: joinRequestId, in: path, required: true, schema: { type: string, format: uuid } }
  post:
    operationId: decideJoinRequest
    summary: Approve or decline a join request
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/JoinRequestDecision" } }
    responses:
      "204":
        description: The request has the given status.
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/members:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  post:
    operationId: inviteTeamMember
    summary: Invite one email
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/TeamInvitation" } }
    responses:
      "201":
        description: The member, which is the same with and without an account. Inviting twice returns the existing one.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamMember" } }
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/invitations:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  post:
    operationId: inviteTeamMembers
    summary: Invite a list of emails, all or none
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/TeamInvitationBatch" } }
    responses:
      "200":
        description: The new and the existing members.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamInvitationResult" } }
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/members/{memberId}:
  parameters:
    - $ref: "#/components/parameters/TeamId"
    - { name: memberId, in: path, required: true, schema: { type: string, format: uuid } }
  delete:
    operationId: removeTeamMember
    summary: Remove a member or withdraw an invitation
    responses:
      "204":
        description: Withdrawing also cancels the upcoming registrations that the team made for the invitee.
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/captain:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  put:
    operationId: transferCaptaincy
    summary: Make an active member the captain
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/CaptaincyTransfer" } }
    responses:
      "204":
        description: The caller is now a member.
      default: { $ref: "#/components/responses/Failure" }
/teams/{teamId}/events:
  parameters:
    - $ref: "#/components/parameters/TeamId"
  get:
    operationId: listTeamEvents
    summary: List for its captain the events that a team registered for, latest first
    parameters:
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of events.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamEventList" } }
      default: { $ref: "#/components/responses/Failure" }
/events/{eventId}/team-registrations:
  parameters:
    - $ref: "#/components/parameters/EventId"
  get:
    operationId: listTeamRosters
    summary: List the teams that the caller captains, with each member's registration
    responses:
      "200":
        description: One roster per team.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamRosterList" } }
      default: { $ref: "#/components/responses/Failure" }
  post:
    operationId: registerTeam
    summary: Register members of a team in one transaction, in the order of memberIds
    requestBody:
      required: true
      content:
        application/json: { schema: { $ref: "#/components/schemas/TeamRegistrationInput" } }
    responses:
      "201":
        description: The created registrations and the skipped members.
        content:
          application/json: { schema: { $ref: "#/components/schemas/TeamRegistrationResult" } }
      default: { $ref: "#/components/responses/Failure" }
