openapi: 3.0.3
info:
  title: Enedra API
  version: 1.0.0
  description: |
    Ids are UUIDs and instants are RFC 3339. A list is `{ items, nextCursor? }`. Before validation,
    the strings of a request body are trimmed and normalized to NFC, and emails are lower-cased.
    A resource that the caller may not know about is 404; a forbidden action on a visible one is 403.
security:
  - bearerToken: []
