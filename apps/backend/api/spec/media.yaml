paths:
  /tracks:
    get:
      operationId: listTracks
      responses:
        '200':
          description: Every track in display order, premium ones included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrackList' }
        default: { $ref: '#/components/responses/Failure' }
  /tracks/{id}/file:
    get:
      operationId: getTrackFile
      description: 'Supports Range, If-Range and If-None-Match. Error codes: track_not_found, premium_required.'
      tags: [raw]
      parameters: [{ name: id, in: path, required: true, schema: { type: string } }]
      responses:
        '200':
          description: The whole file.
          content:
            audio/*:
              schema: { type: string, format: binary }
        '206':
          description: The requested byte range.
          content:
            audio/*:
              schema: { type: string, format: binary }
        '304': { description: If-None-Match contains the current ETag. }
        '416': { description: The requested range is outside the file. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    TrackKind:
      type: string
      enum: [sound, frequency]
    TrackCategory:
      type: string
      enum: [relax, sleep, focus, rest]
    Track:
      type: object
      required:
        - id
        - title
        - description
        - kind
        - category
        - artwork
        - durationSec
        - premium
        - binaural
        - fileName
        - sizeBytes
      properties:
        id: { type: string }
        title: { type: string }
        description: { type: string }
        kind: { $ref: '#/components/schemas/TrackKind' }
        category: { $ref: '#/components/schemas/TrackCategory' }
        artwork: { type: string, description: Names an illustration in the app. }
        durationSec: { type: integer, description: The file loops for this long. }
        premium: { type: boolean }
        binaural: { type: boolean, description: Each ear receives a different frequency. }
        fileName: { type: string, description: A name for a local copy. It changes with the audio. }
        sizeBytes: { type: integer, format: int64 }
    TrackList:
      type: object
      required: [tracks]
      properties:
        tracks:
          type: array
          items: { $ref: '#/components/schemas/Track' }
