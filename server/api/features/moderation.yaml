paths:
  /moderation/queue:
    get:
      operationId: getModerationQueue
      summary: Lists what awaits a decision, oldest first, and what can be undone.
      x-roles: [moderator]
      responses:
        '200':
          description: The first 50 entries of each list.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ModerationQueue' }
        default: { $ref: '#/components/responses/Error' }
  /moderation/sheets/{id}/approve:
    post:
      operationId: approveSheet
      summary: Publishes a pending sheet. Its author earns 20 points, once.
      description: >-
        Error code: `sheet_changed` (409), when the sheet's version or status is no longer the one seen.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetApproval' }
      responses:
        '204': { description: The sheet is published. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/sheets/{id}/reject:
    post:
      operationId: rejectSheet
      summary: Returns a pending sheet to its author with a reason.
      description: >-
        Error code: `sheet_changed` (409), when the sheet's version or status is no longer the one seen.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetRejection' }
      responses:
        '204': { description: The sheet is rejected. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/sheets/{id}/unpublish:
    post:
      operationId: unpublishSheet
      summary: Withdraws a published sheet with a reason, and clears its reports.
      description: >-
        Error code: `sheet_changed` (409), when the sheet's version or status is no longer the one seen.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetRejection' }
      responses:
        '204': { description: The sheet is rejected. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/sheets/{id}/keep:
    post:
      operationId: keepSheet
      summary: Leaves a reported sheet published, and clears its reports.
      description: >-
        Error code: `sheet_changed` (409), when the sheet's version or status is no longer the one seen.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetApproval' }
      responses:
        '204': { description: The reports are cleared. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/comments/{id}/hide:
    post:
      operationId: hideComment
      summary: Hides a comment.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The comment is hidden. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/comments/{id}/restore:
    post:
      operationId: restoreComment
      summary: Shows a comment, and clears its reports.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The comment is visible. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/accounts/{id}/suspend:
    post:
      operationId: suspendAccount
      summary: Bars a student from publishing and commenting.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The account is suspended. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/accounts/{id}/reinstate:
    post:
      operationId: reinstateAccount
      summary: Ends a suspension.
      x-roles: [moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The account is no longer suspended. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    SheetApproval:
      type: object
      required: [version]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000 }
    SheetRejection:
      type: object
      required: [version, reason]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000 }
        reason: { type: string, minLength: 1, maxLength: 500, pattern: '\S' }
    QueuedSheet:
      type: object
      required: [id, author, title, subject, grade, excerpt, saved_at, report_reasons]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        title: { type: string }
        subject: { type: string }
        grade: { $ref: '#/components/schemas/Grade' }
        excerpt: { type: string }
        saved_at: { type: string, format: date-time }
        report_reasons: { $ref: '#/components/schemas/ReportReasonList' }
    QueuedComment:
      type: object
      required: [id, author, sheet_title, text, hidden, created_at, report_reasons]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        sheet_title: { type: string }
        text: { type: string }
        hidden: { type: boolean }
        created_at: { type: string, format: date-time }
        report_reasons: { $ref: '#/components/schemas/ReportReasonList' }
    ReportReasonList:
      type: array
      description: One entry for each report. Reporters stay anonymous.
      items: { $ref: '#/components/schemas/ReportReason' }
    ModerationQueue:
      type: object
      required:
        [
          pending_sheets,
          pending_sheet_count,
          reported_sheets,
          reported_comments,
          hidden_comments,
          suspended_accounts,
        ]
      properties:
        pending_sheets: { type: array, items: { $ref: '#/components/schemas/QueuedSheet' } }
        pending_sheet_count: { type: integer, description: Counts beyond the listed ones. }
        reported_sheets: { type: array, items: { $ref: '#/components/schemas/QueuedSheet' } }
        reported_comments: { type: array, items: { $ref: '#/components/schemas/QueuedComment' } }
        hidden_comments:
          type: array
          description: The comments that a moderator hid, the latest decision first.
          items: { $ref: '#/components/schemas/QueuedComment' }
        suspended_accounts:
          {
            type: array,
            description: Every suspended account.,
            items: { $ref: '#/components/schemas/Author' },
          }
