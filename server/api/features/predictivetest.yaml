paths:
  /predictive-tests:
    get:
      operationId: listPredictiveTests
      summary: Lists a chapter's predictive tests, newest first.
      x-roles: [student]
      parameters:
        - { name: chapter_id, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The chapter's tests, in full.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredictiveTestList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPredictiveTest
      summary: Starts the generation of a predictive test. Repeating its id changes nothing.
      description: 'Error codes: `too_many_predictive_tests` (409), `media_not_found` (422).'
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PredictiveTestCreation' }
      responses:
        '202':
          description: The test, which the app polls until it is ready or failed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredictiveTest' }
        default: { $ref: '#/components/responses/Error' }
  /predictive-tests/{id}:
    get:
      operationId: getPredictiveTest
      summary: Reads one predictive test.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredictiveTest' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: revealPredictiveAnswer
      summary: Applies a queued edit that reveals one answer, and may mark it.
      description: Revealing the last answer earns 15 points, once.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PredictiveMark' }
      responses:
        '200':
          description: The test after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredictiveTestReply' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePredictiveTest
      summary: Applies a queued deletion.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      responses:
        '204': { description: The test is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /predictive-tests/{id}/retry:
    post:
      operationId: retryPredictiveTest
      summary: Generates a failed test again, in the same record. Any other test is left as it is.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '202':
          description: The test.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PredictiveTest' }
        default: { $ref: '#/components/responses/Error' }
  /past-tests:
    get:
      operationId: listPastTests
      summary: Lists the photos of past tests that the caller has used for a subject, latest first.
      x-roles: [student]
      parameters:
        - {
            name: subject,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/Subject' },
          }
      responses:
        '200':
          description: At most 10 photos.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PastTestList' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    PredictiveTestStatus:
      type: string
      enum: [generating, ready, failed]
    PredictiveQuestion:
      type: object
      required: ['n', heading, prompt, points]
      properties:
        'n': { type: integer }
        heading:
          { type: string, description: The title of the exercise that it opens or else empty. }
        prompt: { type: string }
        points: { type: number, format: double }
    PredictiveAnswer:
      type: object
      required: ['n', worked_answer, marking_scheme]
      properties:
        'n': { type: integer }
        worked_answer: { type: string, description: One step on each line. }
        marking_scheme: { type: array, items: { type: string } }
    PredictiveMark:
      type: object
      description: A revealed answer, with the points that the student gives themselves.
      required: ['n']
      properties:
        'n': { type: integer, minimum: 1, maximum: 12 }
        points: { type: number, format: double, minimum: 0, maximum: 200 }
    PredictiveTest:
      type: object
      required:
        [
          id,
          chapter_id,
          past_test_urls,
          status,
          failure_code,
          questions,
          answers,
          marks,
          duration_min,
          style_notes,
          created_at,
        ]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        past_test_urls: { type: array, items: { $ref: '#/components/schemas/MediaUrl' } }
        status: { $ref: '#/components/schemas/PredictiveTestStatus' }
        failure_code:
          type: string
          nullable: true
          description: '`past_tests_unreadable`, `lesson_too_short` or `paper_generation_failed`.'
        questions: { type: array, items: { $ref: '#/components/schemas/PredictiveQuestion' } }
        answers: { type: array, items: { $ref: '#/components/schemas/PredictiveAnswer' } }
        marks: { type: array, items: { $ref: '#/components/schemas/PredictiveMark' } }
        duration_min: { type: integer, description: Zero when the past tests state none. }
        style_notes: { type: array, items: { type: string } }
        created_at: { type: string, format: date-time }
    PredictiveTestList:
      type: object
      required: [predictive_tests]
      properties:
        predictive_tests: { type: array, items: { $ref: '#/components/schemas/PredictiveTest' } }
    PredictiveTestCreation:
      type: object
      required: [id, chapter_id, past_test_urls]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        past_test_urls:
          {
            type: array,
            minItems: 1,
            maxItems: 5,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/MediaUrl' },
          }
    PredictiveTestReply:
      type: object
      required: [predictive_test, award]
      properties:
        predictive_test: { $ref: '#/components/schemas/PredictiveTest' }
        award:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointAward' }]
    PastTestList:
      type: object
      required: [urls]
      properties:
        urls: { type: array, items: { $ref: '#/components/schemas/MediaUrl' } }
