paths:
  /progress:
    get:
      operationId: getProgress
      summary: Reads the caller's points, level, week and subjects.
      x-roles: [student]
      responses:
        '200':
          description: The progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Progress' }
        default: { $ref: '#/components/responses/Error' }
  /rankings:
    get:
      operationId: getRanking
      summary: Reads one week's ranking of the caller's grade.
      x-roles: [student]
      parameters:
        - name: week
          in: query
          description: Any date of the week. The default is the caller's today.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The top 50 and the caller's own rank.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Ranking' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Progress:
      type: object
      required:
        [
          points,
          level,
          level_points,
          points_per_level,
          status,
          today_points,
          daily_cap,
          week,
          subjects,
        ]
      properties:
        points: { type: integer }
        level: { type: integer }
        level_points: { type: integer, description: The points earned within the current level. }
        points_per_level: { type: integer }
        status: { $ref: '#/components/schemas/LevelStatus' }
        today_points: { type: integer }
        daily_cap: { type: integer }
        week:
          type: array
          description: The current week, Monday first.
          minItems: 7
          maxItems: 7
          items: { $ref: '#/components/schemas/DayPoints' }
        subjects:
          type: array
          description: The subjects that have points, a quiz or a completed session, most points first.
          items: { $ref: '#/components/schemas/SubjectProgress' }
    LevelStatus:
      type: string
      description: Levels 1 to 4, 5 to 9, 10 to 19, and 20 or more.
      enum: [beginner, regular, expert, master]
    DayPoints:
      type: object
      required: [date, points]
      properties:
        date: { type: string, format: date }
        points: { type: integer }
    QuizAverage:
      type: integer
      description: Correct answers as a percentage of all answers, without "Refaire mes erreurs".
      minimum: 0
      maximum: 100
    SubjectProgress:
      type: object
      required: [subject, points, quiz_average, quiz_count, completed_session_count]
      properties:
        subject: { type: string }
        points: { type: integer }
        quiz_average:
          description: Null before the first quiz.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/QuizAverage' }]
        quiz_count: { type: integer }
        completed_session_count: { type: integer }
    Ranking:
      type: object
      required: [week_start, grade, entries, own_rank, own_points]
      properties:
        week_start: { type: string, format: date, description: A Monday. }
        grade: { $ref: '#/components/schemas/Grade' }
        entries:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/RankingEntry' }
        own_rank:
          type: integer
          nullable: true
          description: Null when the caller has no points that week, or has left the ranking.
        own_points: { type: integer }
    RankingEntry:
      type: object
      required: [rank, display_name, points, is_self]
      properties:
        rank: { type: integer, description: 'Ties share a rank: 1, 2, 2, 4.' }
        display_name: { type: string }
        points: { type: integer }
        is_self: { type: boolean }
