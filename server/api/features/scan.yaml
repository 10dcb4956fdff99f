paths:
  /scan:
    post:
      operationId: scanPhotos
      summary: Reads the rows of a timetable photo and of homework photos. It saves nothing.
      description: >-
        At least one photo is required. Error codes: `media_not_found` (422), `media_unsupported`
        (415), `scan_failed` (502), `server_busy` (503).
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanRequest' }
      responses:
        '200':
          description: The rows, in the order of the photos. No rows is a success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanReply' }
        default: { $ref: '#/components/responses/Error' }
  /scan/confirm:
    post:
      operationId: confirmScan
      summary: Saves the reviewed rows in one transaction. Repeating its id changes nothing.
      description: >-
        `replace` deletes the old timetable, unless `slots` is empty. `merge` keeps it, and skips a
        slot that it already holds.
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScanConfirmRequest' }
      responses:
        '200':
          description: The whole timetable, and the confirmed items.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanConfirmReply' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ScanRequest:
      type: object
      properties:
        timetable_url: { $ref: '#/components/schemas/MediaUrl' }
        homework_urls:
          type: array
          maxItems: 7
          items: { $ref: '#/components/schemas/MediaUrl' }
        upcoming_classes:
          type: array
          description: The classes after today. They date a line such as "pour le prochain cours".
          maxItems: 500
          items: { $ref: '#/components/schemas/UpcomingClass' }
    UpcomingClass:
      type: object
      required: [subject, date]
      properties:
        subject: { $ref: '#/components/schemas/Subject' }
        date: { type: string, format: date }
    ScanReply:
      type: object
      required: [rows]
      properties:
        rows:
          type: array
          items: { $ref: '#/components/schemas/ScanRow' }
    ScanRow:
      type: object
      description: A null field was absent or unreadable.
      required:
        - type
        - subject
        - day
        - time
        - end_time
        - room
        - week_rotation
        - due_date
        - title
        - confidence
        - bounding_box
        - media_url
      properties:
        type: { type: string, enum: [slot, homework, test] }
        subject: { type: string, nullable: true }
        day:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/FrenchWeekday' }]
        time:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ClockTime' }]
        end_time:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/ClockTime' }]
        room: { type: string, nullable: true }
        week_rotation:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/WeekRotation' }]
        due_date: { type: string, format: date, nullable: true }
        title: { type: string, nullable: true }
        confidence:
          type: number
          format: double
          minimum: 0
          maximum: 1
          description: The app flags a row below 0.6.
        bounding_box: { $ref: '#/components/schemas/BoundingBox' }
        media_url: { $ref: '#/components/schemas/MediaUrl' }
    FrenchWeekday:
      type: string
      enum: [lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche]
    BoundingBox:
      type: object
      description: A region of a photo, in fractions (0 to 1) of its width and height.
      required: [x, 'y', width, height]
      properties:
        x: { type: number, format: double }
        'y': { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    ScanConfirmRequest:
      type: object
      required: [id, timetable_mode, slots, items]
      properties:
        id: { type: string, format: uuid }
        timetable_mode: { type: string, enum: [replace, merge] }
        slots:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/TimetableSlotCreate' }
        items:
          type: array
          maxItems: 300
          items: { $ref: '#/components/schemas/PlannerItemCreate' }
    ScanConfirmReply:
      type: object
      required: [slots, items]
      properties:
        slots:
          type: array
          items: { $ref: '#/components/schemas/TimetableSlot' }
        items:
          type: array
          items: { $ref: '#/components/schemas/PlannerItem' }
