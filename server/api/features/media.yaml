paths:
  /media:
    post:
      operationId: uploadMedia
      summary: Stores a JPEG, PNG or PDF file of at most 10 MB.
      description: >-
        An image is stored upright and without metadata. A file that nothing uses is deleted after
        24 hours. Error codes: `storage_full` (409), `body_too_large` (413), `media_unsupported`
        (415), `media_corrupt` and `image_too_large` (422). Wherever a request names a media URL
        that is not the caller's, the reply is `media_not_found` (422).
      x-roles: [student]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedMedia' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: getMedia
      summary: Serves a file to its owner, and a sheet's image to those who may read the sheet.
      x-roles: [student, moderator]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            image/jpeg: {}
            image/png: {}
            application/pdf: {}
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    UploadedMedia:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
