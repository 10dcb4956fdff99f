paths:
  /chapters:
    get:
      operationId: listChapters
      summary: Lists the chapters, archived ones included, newest first.
      x-roles: [student]
      responses:
        '200':
          description: The chapters.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChapterList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createChapter
      summary: Creates a chapter and starts its generation. Repeating its id changes nothing.
      description: >-
        A chapter without pages is ready at once, for cards written by hand. Error codes:
        `limit_reached` (409), `lesson_too_long` (422).
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterCreate' }
      responses:
        '202':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}:
    get:
      operationId: getChapter
      summary: Reads one chapter.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateChapter
      summary: Applies a queued edit to a chapter.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterPatch' }
      responses:
        '200':
          description: The chapter after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChapter
      summary: Deletes a chapter and its study set. Points and quiz averages stay.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      responses:
        '204': { description: The chapter no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}/study-set:
    get:
      operationId: getStudySet
      summary: Reads all that studying a chapter offline needs.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The study set.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StudySet' }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}/generations:
    post:
      operationId: regenerateChapter
      summary: Generates the study set again, or retries a failed generation.
      description: >-
        The student's own cards, edits, deletions and boxes stay. Uncertain lines are left out.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '202':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}/pages:
    post:
      operationId: addChapterPages
      summary: Appends pages and regenerates. Repeating a page id changes nothing.
      description: >-
        Error codes are `too_many_pages` and `lesson_too_long` (422).
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterPagesCreate' }
      responses:
        '202':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /chapters/{id}/corrections:
    post:
      operationId: correctChapterLines
      summary: Settles uncertain lines and regenerates.
      description: >-
        A line that is no longer uncertain is skipped, so a replay is harmless.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LineCorrectionList' }
      responses:
        '202':
          description: The chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /chapter-pages/{id}:
    put:
      operationId: replaceChapterPageText
      summary: Replaces a page's text, drops its uncertain lines and regenerates.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChapterPageText' }
      responses:
        '202':
          description: The page's chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteChapterPage
      summary: Deletes a page and regenerates.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '202':
          description: The page's chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chapter' }
        default: { $ref: '#/components/responses/Error' }
  /pdf-imports:
    post:
      operationId: importPdf
      summary: Splits an uploaded PDF into pages, each with its image and its text layer.
      description: >-
        Error codes are `pdf_encrypted`, `pdf_corrupt` and `too_many_pages` (422).
      x-roles: [student]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PdfImportCreate' }
      responses:
        '201':
          description: Pages to send in a new or an existing chapter.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PdfImport' }
        default: { $ref: '#/components/responses/Error' }
  /flashcards:
    post:
      operationId: createFlashcards
      summary: Adds the student's own cards, in box 1. Repeating an id changes nothing.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlashcardsCreate' }
      responses:
        '201':
          description: The cards.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlashcardList' }
        default: { $ref: '#/components/responses/Error' }
  /flashcards/{id}:
    patch:
      operationId: updateFlashcard
      summary: Applies a queued edit to a card's text or schedule.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlashcardPatch' }
      responses:
        '200':
          description: The card after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Flashcard' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteFlashcard
      summary: Deletes a card. Regenerating does not bring it back.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      responses:
        '204': { description: The card no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /flashcard-sessions:
    post:
      operationId: completeFlashcardSession
      summary: Awards the points of a finished drill, once per chapter and local day.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FlashcardSessionCreate' }
      responses:
        '200':
          description: The points earned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FlashcardSessionReply' }
        default: { $ref: '#/components/responses/Error' }
  /quiz-questions/{id}:
    patch:
      operationId: updateQuizQuestion
      summary: Applies a queued edit to a question.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizQuestionPatch' }
      responses:
        '200':
          description: The question after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizQuestion' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteQuizQuestion
      summary: Deletes a question. Regenerating does not bring it back.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      responses:
        '204': { description: The question no longer exists. }
        default: { $ref: '#/components/responses/Error' }
  /quiz-attempts:
    post:
      operationId: createQuizAttempt
      summary: Scores a finished quiz. Repeating its id changes nothing.
      description: >-
        Questions that were since deleted or replaced by a regeneration still count.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuizAttemptCreate' }
      responses:
        '201':
          description: The scored attempt, and the points earned.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/QuizAttemptReply' }
        default: { $ref: '#/components/responses/Error' }
  /exercises/{id}:
    patch:
      operationId: updateExercise
      summary: Marks an exercise as solved or to redo.
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/EditId'
        - $ref: '#/components/parameters/EditedAt'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ExercisePatch' }
      responses:
        '200':
          description: The exercise after the edit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Error' }
  /exercises/{id}/variants:
    post:
      operationId: createExerciseVariant
      summary: Adds an exercise on the same computed topic, with new numbers.
      description: >-
        Error codes are `too_many_exercises` (409) and `exercise_has_no_variants` (422).
      x-roles: [student]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201':
          description: The new exercise.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Exercise' }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    ChapterTitle: { type: string, minLength: 1, maxLength: 120, pattern: '\S' }
    ChapterStatus:
      type: string
      description: '`needs_correction` waits for the student to check the uncertain lines of new photos.'
      enum: [generating, needs_correction, ready, failed]
    Chapter:
      type: object
      required: [id, subject, title, status, failure_code, is_archived, created_at, revision]
      properties:
        id: { type: string, format: uuid }
        subject: { $ref: '#/components/schemas/Subject' }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        status: { $ref: '#/components/schemas/ChapterStatus' }
        failure_code:
          type: string
          nullable: true
          description: '`material_too_thin`, `lesson_too_long` or `generation_failed`.'
        is_archived: { type: boolean }
        created_at: { type: string, format: date-time }
        revision: { type: integer, description: Increases whenever the study set changes. }
    ChapterList:
      type: object
      required: [chapters]
      properties:
        chapters: { type: array, items: { $ref: '#/components/schemas/Chapter' } }
    ChapterCreate:
      type: object
      required: [id, subject, title, pages]
      properties:
        id: { type: string, format: uuid }
        subject: { $ref: '#/components/schemas/Subject' }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        pages: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/NewChapterPage' } }
    ChapterPatch:
      type: object
      properties:
        subject: { $ref: '#/components/schemas/Subject' }
        title: { $ref: '#/components/schemas/ChapterTitle' }
        is_archived: { type: boolean }
    LessonText: { type: string, minLength: 1, maxLength: 60000, pattern: '\S' }
    NewChapterPage:
      type: object
      description: Holds an image, a text or both. An image without a text is read by the server.
      required: [id]
      properties:
        id: { type: string, format: uuid }
        image_url: { $ref: '#/components/schemas/MediaUrl' }
        text: { $ref: '#/components/schemas/LessonText' }
    ChapterPagesCreate:
      type: object
      required: [pages]
      properties:
        pages:
          {
            type: array,
            minItems: 1,
            maxItems: 30,
            items: { $ref: '#/components/schemas/NewChapterPage' },
          }
    ChapterPageText:
      type: object
      required: [text]
      properties:
        text: { $ref: '#/components/schemas/LessonText' }
    ChapterPage:
      type: object
      required: [id, image_url, text, is_read, uncertain_lines]
      properties:
        id: { type: string, format: uuid }
        image_url: { type: string, nullable: true }
        text: { type: string, description: Holds an empty line in place of each uncertain line. }
        is_read: { type: boolean, description: False until the image has been read. }
        uncertain_lines: { type: array, items: { $ref: '#/components/schemas/UncertainLine' } }
    UncertainLine:
      type: object
      required: [index, text, bounding_box]
      properties:
        index: { type: integer, description: The zero-based line of the page's text. }
        text: { type: string }
        bounding_box: { $ref: '#/components/schemas/BoundingBox' }
    LineCorrection:
      type: object
      required: [page_id, index, text]
      properties:
        page_id: { type: string, format: uuid }
        index: { type: integer, minimum: 0 }
        text: { type: string, maxLength: 1000, description: An empty text discards the line. }
    LineCorrectionList:
      type: object
      required: [corrections]
      properties:
        corrections:
          { type: array, maxItems: 3000, items: { $ref: '#/components/schemas/LineCorrection' } }
    PdfImportCreate:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
    PdfImport:
      type: object
      required: [pages]
      properties:
        pages: { type: array, items: { $ref: '#/components/schemas/NewChapterPage' } }
    StudySet:
      type: object
      required: [revision, pages, flashcards, quiz_questions, quiz_attempts, exercises]
      properties:
        revision: { type: integer, description: The chapter's revision when the set was read. }
        pages: { type: array, items: { $ref: '#/components/schemas/ChapterPage' } }
        flashcards: { type: array, items: { $ref: '#/components/schemas/Flashcard' } }
        quiz_questions: { type: array, items: { $ref: '#/components/schemas/QuizQuestion' } }
        quiz_attempts:
          type: array
          description: The latest 30, newest first.
          items: { $ref: '#/components/schemas/QuizAttempt' }
        exercises: { type: array, items: { $ref: '#/components/schemas/Exercise' } }
    StudyText: { type: string, minLength: 1, maxLength: 1000, pattern: '\S' }
    Flashcard:
      type: object
      required: [id, chapter_id, front, back, box, next_due, last_answered_on]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        front: { type: string }
        back: { type: string }
        box: { type: integer, minimum: 1, maximum: 5 }
        next_due: { type: string, format: date }
        last_answered_on: { type: string, format: date, nullable: true }
    NewFlashcard:
      type: object
      required: [id, front, back]
      properties:
        id: { type: string, format: uuid }
        front: { $ref: '#/components/schemas/StudyText' }
        back: { $ref: '#/components/schemas/StudyText' }
    FlashcardsCreate:
      type: object
      required: [chapter_id, next_due, flashcards]
      properties:
        chapter_id: { type: string, format: uuid }
        next_due: { type: string, format: date }
        flashcards:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: { $ref: '#/components/schemas/NewFlashcard' },
          }
    FlashcardList:
      type: object
      required: [flashcards]
      properties:
        flashcards: { type: array, items: { $ref: '#/components/schemas/Flashcard' } }
    FlashcardPatch:
      type: object
      properties:
        front: { $ref: '#/components/schemas/StudyText' }
        back: { $ref: '#/components/schemas/StudyText' }
        box: { type: integer, minimum: 1, maximum: 5 }
        next_due: { type: string, format: date }
        last_answered_on: { type: string, format: date, nullable: true }
    FlashcardSessionCreate:
      type: object
      required: [chapter_id]
      properties:
        chapter_id: { type: string, format: uuid }
    FlashcardSessionReply:
      type: object
      required: [award]
      properties:
        award:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointAward' }]
    QuizQuestion:
      type: object
      required: [id, chapter_id, prompt, options, correct_index, explanation]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        prompt: { type: string }
        options: { type: array, minItems: 4, maxItems: 4, items: { type: string } }
        correct_index: { type: integer, minimum: 0, maximum: 3 }
        explanation: { type: string }
    QuizQuestionPatch:
      type: object
      description: '`options` and `correct_index` are sent together or not at all.'
      properties:
        prompt: { $ref: '#/components/schemas/StudyText' }
        options:
          {
            type: array,
            minItems: 4,
            maxItems: 4,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/StudyText' },
          }
        correct_index: { type: integer, minimum: 0, maximum: 3 }
        explanation: { type: string, maxLength: 2000 }
    QuizSelection:
      type: object
      required: [question_id, selected_index]
      properties:
        question_id: { type: string, format: uuid }
        selected_index: { type: integer, minimum: 0, maximum: 3 }
    QuizAnswer:
      type: object
      required: [question_id, selected_index, is_correct]
      properties:
        question_id: { type: string, format: uuid }
        selected_index: { type: integer }
        is_correct: { type: boolean }
    QuizAttempt:
      type: object
      required: [id, chapter_id, score, total, is_retry, answers, created_at]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        score: { type: integer }
        total: { type: integer }
        is_retry: { type: boolean }
        answers: { type: array, items: { $ref: '#/components/schemas/QuizAnswer' } }
        created_at: { type: string, format: date-time }
    QuizAttemptCreate:
      type: object
      required: [id, chapter_id, is_retry, answers]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        is_retry:
          type: boolean
          description: A retry of earlier mistakes earns nothing and is left out of averages.
        answers:
          {
            type: array,
            minItems: 1,
            maxItems: 10,
            items: { $ref: '#/components/schemas/QuizSelection' },
          }
    QuizAttemptReply:
      type: object
      required: [attempt, award]
      properties:
        attempt: { $ref: '#/components/schemas/QuizAttempt' }
        award:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/PointAward' }]
    ExerciseStatus:
      type: string
      enum: [todo, solved, redo]
    Exercise:
      type: object
      required: [id, chapter_id, statement, answer, has_variants, status]
      properties:
        id: { type: string, format: uuid }
        chapter_id: { type: string, format: uuid }
        statement: { type: string }
        answer: { type: string, description: One step per line. }
        has_variants: { type: boolean }
        status: { $ref: '#/components/schemas/ExerciseStatus' }
    ExercisePatch:
      type: object
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/ExerciseStatus' }
