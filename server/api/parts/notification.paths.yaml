/me/notifications:
  get:
    operationId: listMyNotifications
    summary: List the caller's notifications, newest first, in the language of Accept-Language
    parameters:
      - { name: unreadOnly, in: query, schema: { type: boolean } }
      - $ref: "#/components/parameters/Cursor"
      - $ref: "#/components/parameters/Limit"
    responses:
      "200":
        description: One page of notifications.
        content: { application/json: { schema: { $ref: "#/components/schemas/NotificationList" } } }
      default: { $ref: "#/components/responses/Failure" }
/me/notifications/read:
  post:
    operationId: markAllNotificationsRead
    summary: Mark every notification of the caller as read
    responses:
      "204": { description: No notification is unread. }
      default: { $ref: "#/components/responses/Failure" }
/notifications/{notificationId}/read:
  parameters:
    - { name: notificationId, in: path, required: true, schema: { type: string, format: uuid } }
  post:
    operationId: markNotificationRead
    summary: Mark one notification as read
    responses:
      "204": { description: "The notification is read. Repeating the request keeps `readAt`." }
      default: { $ref: "#/components/responses/Failure" }
/ws:
  get:
    operationId: openWebSocket
    summary: Open the WebSocket that reports changes
    description: |
      A client that cannot set the Authorization header offers two subprotocols: `bearer`, then the
      token. The server sends each `RealtimeMessage` as a text frame and expects only pongs. Close
      code 1008 means that the session is revoked; after any other, reconnect.
    tags: [non-json]
    responses:
      "101": { description: The connection is a WebSocket. }
      default: { $ref: "#/components/responses/Failure" }
