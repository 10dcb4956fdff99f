paths:
  /sheets:
    get:
      operationId: searchSheets
      summary: Lists published sheets, 20 at a time.
      x-roles: [student]
      parameters:
        - name: q
          in: query
          description: Words that must all match, by stem or by prefix, whatever their case and accents.
          schema: { type: string, maxLength: 100 }
        - { name: subject, in: query, schema: { type: string, maxLength: 60 } }
        - { name: grade, in: query, schema: { $ref: '#/components/schemas/Grade' } }
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/SheetSort' } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSheet
      summary: Saves a new sheet. Sending its id again saves over it.
      description: >-
        Saving withdraws a published sheet until it is approved again. Error codes: `account_suspended`
        (403); `sheet_empty`, `sheet_too_long` and `media_not_found` (422).
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetCreation' }
      responses:
        '201':
          description: The saved sheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sheet' }
        default: { $ref: '#/components/responses/Error' }
  /sheets/{id}:
    get:
      operationId: getSheet
      summary: Reads a published sheet, one's own or, for a moderator, a pending one.
      x-roles: [student, moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The sheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sheet' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateSheet
      summary: Saves changes to one's own sheet.
      description: >-
        Saving withdraws a published sheet until it is approved again. Error codes: `account_suspended`
        (403); `sheet_empty`, `sheet_too_long` and `media_not_found` (422).
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetPatch' }
      responses:
        '200':
          description: The saved sheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sheet' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteSheet
      summary: Deletes one's own sheet with its likes and comments.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The sheet is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /sheets/{id}/like:
    post:
      operationId: likeSheet
      summary: Likes another author's published sheet, once.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetLikes' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unlikeSheet
      summary: Withdraws a like.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The new count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetLikes' }
        default: { $ref: '#/components/responses/Error' }
  /sheets/{id}/report:
    post:
      operationId: reportSheet
      summary: Reports another author's published sheet, once.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204': { description: The report is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /me/sheets:
    get:
      operationId: listOwnSheets
      summary: Lists the caller's sheets, last saved first.
      x-roles: [student]
      responses:
        '200':
          description: Every sheet of the caller.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetList' }
        default: { $ref: '#/components/responses/Error' }
  /comments:
    get:
      operationId: listComments
      summary: Lists a published sheet's visible comments, newest first, 30 at a time.
      x-roles: [student]
      parameters:
        - { name: sheet_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CommentPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createComment
      summary: Comments on a published sheet. Sending its id again changes nothing.
      description: >-
        Error codes: `account_suspended` (403); `comment_has_contact_details` and
        `comment_has_insult` (422).
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentCreation' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}:
    patch:
      operationId: updateComment
      summary: Changes the text of one's own comment.
      description: >-
        It has the error codes of `createComment`, and `comment_reported` (409).
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentPatch' }
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteComment
      summary: Deletes one's own comment.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /comments/{id}/report:
    post:
      operationId: reportComment
      summary: Reports another author's comment, once. The third report hides it.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportRequest' }
      responses:
        '204': { description: The report is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks:
    get:
      operationId: listBlockedAuthors
      summary: Lists the authors whom the caller has blocked.
      x-roles: [student]
      responses:
        '200':
          description: The blocked authors.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthorList' }
        default: { $ref: '#/components/responses/Error' }
  /me/blocks/{id}:
    put:
      operationId: blockAuthor
      summary: Hides an author's sheets and comments from the caller.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The author is blocked. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: unblockAuthor
      summary: Shows a blocked author again.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The author is no longer blocked. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Author:
      type: object
      required: [id, display_name]
      properties:
        id: { type: string, format: uuid }
        display_name: { type: string }
    AuthorList:
      type: object
      required: [authors]
      properties:
        authors: { type: array, items: { $ref: '#/components/schemas/Author' } }
    SheetStatus:
      type: string
      enum: [draft, pending, published, rejected]
    SheetSort:
      type: string
      enum: [newest, most_liked]
    SheetTitle:
      type: string
      minLength: 1
      maxLength: 100
      pattern: '\S'
    SheetBody:
      type: string
      description: >-
        HTML. Only h2, p, br, ul, ol, li, strong, em, blockquote (the "à retenir" box) and up to 10
        img, whose src is one of the author's media URLs, are kept.
      maxLength: 20000
    SheetSummary:
      type: object
      required:
        [
          id,
          author,
          title,
          subject,
          grade,
          excerpt,
          status,
          reject_reason,
          likes,
          liked,
          comment_count,
          saved_at,
          published_at,
        ]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        title: { type: string }
        subject: { type: string, description: The canonical name of a known subject. }
        grade: { $ref: '#/components/schemas/Grade' }
        excerpt: { type: string }
        status: { $ref: '#/components/schemas/SheetStatus' }
        reject_reason: { type: string, nullable: true }
        likes: { type: integer }
        liked: { type: boolean, description: Whether the caller likes the sheet. }
        comment_count: { type: integer }
        saved_at: { type: string, format: date-time }
        published_at: { type: string, format: date-time, nullable: true }
    Sheet:
      type: object
      required: [summary, body_html, body_text, version, reported]
      properties:
        summary: { $ref: '#/components/schemas/SheetSummary' }
        body_html: { type: string }
        body_text: { type: string, description: The body as a chapter's typed material. }
        version: { type: integer, description: Rises with each save. A decision names it. }
        reported: { type: boolean, description: Whether the caller has reported the sheet. }
    SheetList:
      type: object
      required: [sheets]
      properties:
        sheets: { type: array, items: { $ref: '#/components/schemas/SheetSummary' } }
    SheetPage:
      type: object
      required: [sheets, next_cursor]
      properties:
        sheets: { type: array, items: { $ref: '#/components/schemas/SheetSummary' } }
        next_cursor: { type: string, nullable: true }
    SheetCreation:
      type: object
      required: [id, title, subject, grade, body_html, submit]
      properties:
        id: { type: string, format: uuid }
        title: { $ref: '#/components/schemas/SheetTitle' }
        subject: { $ref: '#/components/schemas/Subject' }
        grade: { $ref: '#/components/schemas/Grade' }
        body_html: { $ref: '#/components/schemas/SheetBody' }
        submit:
          { type: boolean, description: Sends the sheet to moderation. Otherwise it is a draft. }
    SheetPatch:
      type: object
      required: [submit]
      properties:
        title: { $ref: '#/components/schemas/SheetTitle' }
        subject: { $ref: '#/components/schemas/Subject' }
        grade: { $ref: '#/components/schemas/Grade' }
        body_html: { $ref: '#/components/schemas/SheetBody' }
        submit:
          { type: boolean, description: Sends the sheet to moderation. Otherwise it is a draft. }
    SheetLikes:
      type: object
      required: [likes, liked]
      properties:
        likes: { type: integer }
        liked: { type: boolean }
    ReportReason:
      type: string
      enum: [harassment, inappropriate, personal_information, incorrect, spam, other]
    ReportRequest:
      type: object
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ReportReason' }
    CommentText:
      type: string
      minLength: 1
      maxLength: 500
      pattern: '\S'
    Comment:
      type: object
      required: [id, author, text, reported, created_at]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string }
        reported: { type: boolean, description: Whether the caller has reported the comment. }
        created_at: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [comments, next_cursor]
      properties:
        comments: { type: array, items: { $ref: '#/components/schemas/Comment' } }
        next_cursor: { type: string, nullable: true }
    CommentCreation:
      type: object
      required: [id, sheet_id, text]
      properties:
        id: { type: string, format: uuid }
        sheet_id: { type: string, format: uuid }
        text: { $ref: '#/components/schemas/CommentText' }
    CommentPatch:
      type: object
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/CommentText' }
