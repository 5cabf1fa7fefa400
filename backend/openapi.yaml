openapi: 3.1.0
info:
  title: Plotlantern API
  version: 1.0.0
paths:
  /adventures:
    get:
      operationId: adventures_list
      description: List the caller's live records.
      parameters:
      - in: query
        name: campaignId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - adventures
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAdventureList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: adventures_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - adventures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdventureRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Adventure'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /adventures/{id}:
    get:
      operationId: adventures_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - adventures
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Adventure'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: adventures_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - adventures
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdventureRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Adventure'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: adventures_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - adventures
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /adventures/{id}/pdf:
    get:
      operationId: adventures_pdf_retrieve
      description: Print an adventure and its linked library items as a booklet.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - de
          - es
          type: string
          minLength: 1
        description: Defaults to the language of the profile.
      - in: query
        name: paperSize
        schema:
          enum:
          - a4
          - letter
          type: string
          default: a4
          minLength: 1
      tags:
      - adventures
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ai/draft:
    post:
      operationId: ai_draft_create
      description: Generate a draft without saving it. A failed draft is a 200 too,
        and is not counted.
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftParametersRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DraftResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /campaigns:
    get:
      operationId: campaigns_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - campaigns
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCampaignList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: campaigns_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /campaigns/{id}:
    get:
      operationId: campaigns_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: campaigns_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CampaignRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Campaign'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: campaigns_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: query
        name: deleteAdventures
        schema:
          type: boolean
          default: false
        description: Delete the campaign's adventures instead of unlinking them.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - campaigns
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /export:
    get:
      operationId: export_retrieve
      description: Return every live record of the caller, from one database snapshot.
      tags:
      - export
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ExportDocument'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /factions:
    get:
      operationId: factions_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scenarioId
        schema:
          type: string
          format: uuid
      tags:
      - factions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedFactionList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: factions_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - factions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FactionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /factions/{id}:
    get:
      operationId: factions_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - factions
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: factions_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - factions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FactionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faction'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: factions_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - factions
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /feedback:
    post:
      operationId: feedback_create
      description: Send a message to the operator.
      tags:
      - feedback
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FeedbackRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Feedback'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: health_retrieve
      description: Report whether PostgreSQL answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /import:
    post:
      operationId: import_create
      description: Merge an export document into the caller's records, all or nothing.
      tags:
      - import
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExportDocumentRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/markdown:
    post:
      operationId: imports_markdown_create
      description: Import Markdown notes in one transaction, or preview that with
        `dryRun`.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/MarkdownImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkdownReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadError'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /imports/spreadsheet:
    post:
      operationId: imports_spreadsheet_create
      description: Import the rows of a spreadsheet in one transaction, or preview
        that with `dryRun`.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/SpreadsheetImportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpreadsheetReport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadError'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /library-items:
    get:
      operationId: library_items_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: type
        schema:
          type: string
          enum:
          - handout
          - location
          - npc
          - readAloud
      tags:
      - library-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLibraryItemList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: library_items_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - library-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LibraryItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /library-items/{id}:
    get:
      operationId: library_items_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: library_items_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LibraryItemRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LibraryItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: library_items_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - library-items
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /library-items/{id}/pdf:
    get:
      operationId: library_items_pdf_retrieve
      description: Print a library item as a handout.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: language
        schema:
          enum:
          - en
          - de
          - es
          type: string
          minLength: 1
        description: Defaults to the language of the profile.
      - in: query
        name: paperSize
        schema:
          enum:
          - a4
          - letter
          type: string
          default: a4
          minLength: 1
      tags:
      - library-items
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /links:
    get:
      operationId: links_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: itemId
        schema:
          type: string
          format: uuid
      - in: query
        name: targetId
        schema:
          type: string
          format: uuid
      - in: query
        name: targetType
        schema:
          type: string
          enum:
          - adventure
          - scenario
      tags:
      - links
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedLinkList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: links_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /links/{id}:
    get:
      operationId: links_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: links_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LinkRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Link'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: links_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - links
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: me_retrieve
      description: Return the caller's profile.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: me_update
      description: Change the caller's language.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: me_destroy
      description: Delete the caller's profile and all of its data. An unknown token
        gets 200 too.
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plot-parts:
    get:
      operationId: plot_parts_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: plotId
        schema:
          type: string
          format: uuid
      - in: query
        name: roleId
        schema:
          type: string
          format: uuid
      tags:
      - plot-parts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlotPartList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: plot_parts_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - plot-parts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlotPartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlotPart'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plot-parts/{id}:
    get:
      operationId: plot_parts_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plot-parts
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlotPart'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: plot_parts_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plot-parts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlotPartRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlotPart'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: plot_parts_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plot-parts
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plots:
    get:
      operationId: plots_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scenarioId
        schema:
          type: string
          format: uuid
      tags:
      - plots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPlotList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: plots_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - plots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlotRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plot'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /plots/{id}:
    get:
      operationId: plots_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plots
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plot'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: plots_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plots
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlotRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plot'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: plots_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plots
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /relationships:
    get:
      operationId: relationships_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scenarioId
        schema:
          type: string
          format: uuid
      - in: query
        name: sourceRoleId
        schema:
          type: string
          format: uuid
      - in: query
        name: targetNpcId
        schema:
          type: string
          format: uuid
      - in: query
        name: targetRoleId
        schema:
          type: string
          format: uuid
      tags:
      - relationships
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRelationshipList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: relationships_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - relationships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RelationshipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Relationship'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /relationships/{id}:
    get:
      operationId: relationships_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - relationships
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Relationship'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: relationships_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - relationships
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RelationshipRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Relationship'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: relationships_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - relationships
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roles:
    get:
      operationId: roles_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: factionId
        schema:
          type: string
          format: uuid
      - in: query
        name: scenarioId
        schema:
          type: string
          format: uuid
      tags:
      - roles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRoleList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: roles_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - roles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roles/{id}:
    get:
      operationId: roles_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - roles
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: roles_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - roles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Role'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: roles_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - roles
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roles/bulk-delete:
    post:
      operationId: roles_bulk_delete_create
      description: Move several roles to the trash, each as its own entry.
      tags:
      - roles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleSelectionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /roles/bulk-move:
    post:
      operationId: roles_bulk_move_create
      description: Set the main faction of several roles.
      tags:
      - roles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RoleMoveRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /scenarios:
    get:
      operationId: scenarios_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - scenarios
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScenarioList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: scenarios_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - scenarios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScenarioRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scenario'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /scenarios/{id}:
    get:
      operationId: scenarios_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenarios
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scenario'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: scenarios_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenarios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScenarioRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scenario'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: scenarios_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenarios
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /scenarios/{id}/duplicate:
    post:
      operationId: scenarios_duplicate_create
      description: Copy a scenario with everything in it, without player names.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenarios
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScenarioDuplicateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scenario'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /scenarios/{id}/pdf:
    get:
      operationId: scenarios_pdf_retrieve
      description: Print player sheets, organizer sheets, a cast list or name badges.
      parameters:
      - in: query
        name: documentType
        schema:
          enum:
          - playerSheets
          - organizerSheets
          - castList
          - badges
          type: string
          default: playerSheets
          minLength: 1
      - in: query
        name: doubleSided
        schema:
          type: boolean
          default: false
        description: Add a blank page to each sheet with an odd page count.
      - in: query
        name: factionId
        schema:
          type: string
          format: uuid
        description: Only this faction's members.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: includeFields
        schema:
          type: array
          items:
            enum:
            - brief
            - goals
            - secrets
            - faction
            type: string
        description: Repeated or comma-separated. `faction` for badges, the rest for
          player sheets.
      - in: query
        name: language
        schema:
          enum:
          - en
          - de
          - es
          type: string
          minLength: 1
        description: Defaults to the language of the profile.
      - in: query
        name: paperSize
        schema:
          enum:
          - a4
          - letter
          type: string
          default: a4
          minLength: 1
      - in: query
        name: roleId
        schema:
          type: string
          format: uuid
        description: Only this role.
      tags:
      - scenarios
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /scenarios/{id}/spreadsheet:
    get:
      operationId: scenarios_spreadsheet_retrieve
      description: Return the cast as an xlsx workbook in which every cell is text.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scenarios
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /schedule-entries:
    get:
      operationId: schedule_entries_list
      description: List the caller's live records.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: scenarioId
        schema:
          type: string
          format: uuid
      tags:
      - schedule-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScheduleEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: schedule_entries_create
      description: Create a record. An `id` that the caller already owns gives 409.
      tags:
      - schedule-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /schedule-entries/{id}:
    get:
      operationId: schedule_entries_retrieve
      description: Return one live record of the caller.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedule-entries
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    put:
      operationId: schedule_entries_update
      description: Change a record. An `updatedAt` older than the stored one gives
        409.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedule-entries
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ScheduleEntryRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScheduleEntry'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: schedule_entries_destroy
      description: Move a record and its dependants to the trash.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - schedule-entries
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /session/anonymous:
    post:
      operationId: session_anonymous_create
      description: Create a profile. The server stores only a hash of the returned
        token.
      tags:
      - session
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SessionRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /sync:
    get:
      operationId: sync_retrieve
      description: Return one page of changes. A cursor from before a database restore
        gives 410.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
        description: The `cursor` of the previous page. Omit it to get everything.
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trash:
    get:
      operationId: trash_list
      description: List the deleted records, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - trash
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTrashEntryList'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: trash_destroy
      description: Purge every deleted record now.
      tags:
      - trash
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /trash/{id}/restore:
    post:
      operationId: trash_restore_create
      description: Restore a deleted record with its dependants.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - trash
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Adventure:
      type: object
      description: A one-shot or a part of a campaign. `kind` follows from `campaignId`.
      properties:
        id:
          type: string
          format: uuid
        campaignId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
          maxLength: 120
        kind:
          allOf:
          - $ref: '#/components/schemas/AdventureKind'
          readOnly: true
        summary:
          type: string
          maxLength: 50000
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/Scene'
          maxItems: 200
        aiGenerated:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - campaignId
      - title
      - kind
      - summary
      - scenes
      - aiGenerated
      - createdAt
      - updatedAt
    AdventureDraft:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        summary:
          type: string
          maxLength: 50000
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/SceneDraft'
          maxItems: 200
          minItems: 1
      required:
      - scenes
      - summary
      - title
    AdventureKind:
      enum:
      - oneshot
      - campaignPart
      type: string
    AdventureRequest:
      type: object
      description: A one-shot or a part of a campaign. `kind` follows from `campaignId`.
      properties:
        id:
          type: string
          format: uuid
        campaignId:
          type:
          - string
          - 'null'
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        summary:
          type: string
          maxLength: 50000
        scenes:
          type: array
          items:
            $ref: '#/components/schemas/SceneRequest'
          maxItems: 200
        aiGenerated:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - title
    Campaign:
      type: object
      description: A sequence of adventures. Writing `adventureOrder` links, unlinks
        and moves them.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 50000
        adventureOrder:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - title
      - description
      - adventureOrder
      - createdAt
      - updatedAt
    CampaignRequest:
      type: object
      description: A sequence of adventures. Writing `adventureOrder` links, unlinks
        and moves them.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 50000
        adventureOrder:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50000
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - title
    ChangedField:
      type: object
      description: A field that changes in `recordCount` existing records.
      properties:
        fieldName:
          type: string
        recordCount:
          type: integer
        sampleNames:
          type: array
          items:
            type: string
      required:
      - fieldName
      - recordCount
      - sampleNames
    DeletedIds:
      type: object
      description: One list of ids per entity type.
      properties:
        campaigns:
          type: array
          items:
            type: string
            format: uuid
        adventures:
          type: array
          items:
            type: string
            format: uuid
        scenarios:
          type: array
          items:
            type: string
            format: uuid
        factions:
          type: array
          items:
            type: string
            format: uuid
        roles:
          type: array
          items:
            type: string
            format: uuid
        libraryItems:
          type: array
          items:
            type: string
            format: uuid
        links:
          type: array
          items:
            type: string
            format: uuid
        relationships:
          type: array
          items:
            type: string
            format: uuid
        plots:
          type: array
          items:
            type: string
            format: uuid
        plotParts:
          type: array
          items:
            type: string
            format: uuid
        scheduleEntries:
          type: array
          items:
            type: string
            format: uuid
      required:
      - adventures
      - campaigns
      - factions
      - libraryItems
      - links
      - plotParts
      - plots
      - relationships
      - roles
      - scenarios
      - scheduleEntries
    Draft:
      oneOf:
      - $ref: '#/components/schemas/AdventureDraft'
      - $ref: '#/components/schemas/LibraryItemDraft'
    DraftKind:
      enum:
      - adventure
      - npc
      - location
      type: string
    DraftParametersRequest:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/DraftKind'
        prompt:
          type: string
          minLength: 10
          maxLength: 1000
        tone:
          allOf:
          - $ref: '#/components/schemas/DraftTone'
          default: neutral
        language:
          $ref: '#/components/schemas/Language'
      required:
      - kind
      - language
      - prompt
    DraftResult:
      type: object
      description: '`draft` is present when `status` is `done`.'
      properties:
        status:
          $ref: '#/components/schemas/DraftStatus'
        draft:
          $ref: '#/components/schemas/Draft'
      required:
      - status
    DraftStatus:
      enum:
      - done
      - failed
      type: string
    DraftTone:
      enum:
      - neutral
      - heroic
      - dark
      - mysterious
      - humorous
      type: string
    EntityType:
      enum:
      - campaigns
      - adventures
      - scenarios
      - factions
      - roles
      - libraryItems
      - links
      - relationships
      - plots
      - plotParts
      - scheduleEntries
      type: string
    ErrorResponse:
      type: object
      description: The body of every error. Clients translate `code`; `message` is
        for developers.
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        currentRecord:
          type: object
          additionalProperties: {}
          description: The stored record, when `code` is `conflict`.
      required:
      - code
      - message
    ExportDocument:
      type: object
      description: Every live record of a profile.
      properties:
        schemaVersion:
          $ref: '#/components/schemas/SchemaVersion'
        exportedAt:
          type: string
          format: date-time
        note:
          type: string
          description: '"partial (offline)" when the app exported from its cache.'
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/Campaign'
        adventures:
          type: array
          items:
            $ref: '#/components/schemas/Adventure'
        scenarios:
          type: array
          items:
            $ref: '#/components/schemas/Scenario'
        factions:
          type: array
          items:
            $ref: '#/components/schemas/Faction'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        libraryItems:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItem'
        links:
          type: array
          items:
            $ref: '#/components/schemas/Link'
        relationships:
          type: array
          items:
            $ref: '#/components/schemas/Relationship'
        plots:
          type: array
          items:
            $ref: '#/components/schemas/Plot'
        plotParts:
          type: array
          items:
            $ref: '#/components/schemas/PlotPart'
        scheduleEntries:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEntry'
      required:
      - schemaVersion
    ExportDocumentRequest:
      type: object
      description: Every live record of a profile.
      properties:
        schemaVersion:
          $ref: '#/components/schemas/SchemaVersion'
        exportedAt:
          type: string
          format: date-time
        note:
          type: string
          minLength: 1
          description: '"partial (offline)" when the app exported from its cache.'
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/CampaignRequest'
        adventures:
          type: array
          items:
            $ref: '#/components/schemas/AdventureRequest'
        scenarios:
          type: array
          items:
            $ref: '#/components/schemas/ScenarioRequest'
        factions:
          type: array
          items:
            $ref: '#/components/schemas/FactionRequest'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/RoleRequest'
        libraryItems:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItemRequest'
        links:
          type: array
          items:
            $ref: '#/components/schemas/LinkRequest'
        relationships:
          type: array
          items:
            $ref: '#/components/schemas/RelationshipRequest'
        plots:
          type: array
          items:
            $ref: '#/components/schemas/PlotRequest'
        plotParts:
          type: array
          items:
            $ref: '#/components/schemas/PlotPartRequest'
        scheduleEntries:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEntryRequest'
      required:
      - schemaVersion
    Faction:
      type: object
      description: A group of roles in a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 80
        colour:
          type: string
          pattern: ^#[0-9A-Fa-f]{6}$
          maxLength: 7
        description:
          type: string
          maxLength: 50000
        playerText:
          type: string
          maxLength: 50000
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        isSecret:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - scenarioId
      - name
      - colour
      - description
      - playerText
      - sortIndex
      - isSecret
      - createdAt
      - updatedAt
    FactionRequest:
      type: object
      description: A group of roles in a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 80
        colour:
          type: string
          minLength: 1
          pattern: ^#[0-9A-Fa-f]{6}$
          maxLength: 7
        description:
          type: string
          maxLength: 50000
        playerText:
          type: string
          maxLength: 50000
        sortIndex:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        isSecret:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - name
      - scenarioId
    Feedback:
      type: object
      description: A message to the operator.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          maxLength: 2000
        appVersion:
          type: string
          maxLength: 80
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - appVersion
      - createdAt
      - id
      - text
    FeedbackRequest:
      type: object
      description: A message to the operator.
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 2000
        appVersion:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - appVersion
      - text
    FilterOption:
      type: object
      description: A value of a column that `rowFilter` can select.
      properties:
        value:
          type: string
        rowCount:
          type: integer
      required:
      - rowCount
      - value
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    ImportResult:
      type: object
      description: A restored record counts as updated.
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        skippedCount:
          type: integer
      required:
      - createdCount
      - skippedCount
      - updatedCount
    Language:
      enum:
      - en
      - de
      - es
      type: string
    LibraryItem:
      type: object
      description: An NPC, a location, a read-aloud text or a handout.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/LibraryItemType'
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 50000
        tags:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 20
        aliases:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 20
        aiGenerated:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - type
      - title
      - body
      - tags
      - aliases
      - aiGenerated
      - createdAt
      - updatedAt
    LibraryItemDraft:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 50000
        tags:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 20
      required:
      - body
      - title
    LibraryItemRequest:
      type: object
      description: An NPC, a location, a read-aloud text or a handout.
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/LibraryItemType'
        title:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          maxLength: 50000
        tags:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        aliases:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 20
        aiGenerated:
          type: boolean
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - title
      - type
    LibraryItemType:
      enum:
      - npc
      - location
      - readAloud
      - handout
      type: string
    Link:
      type: object
      description: Attaches a library item to an adventure or a scenario.
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/LinkTargetType'
        targetId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - itemId
      - targetType
      - targetId
      - createdAt
      - updatedAt
    LinkRequest:
      type: object
      description: Attaches a library item to an adventure or a scenario.
      properties:
        id:
          type: string
          format: uuid
        itemId:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/LinkTargetType'
        targetId:
          type: string
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - itemId
      - targetId
      - targetType
    LinkTargetType:
      enum:
      - adventure
      - scenario
      type: string
    MarkdownImportRequest:
      type: object
      description: One or more `.md`, `.txt` or `.zip` files.
      properties:
        file:
          type: array
          items:
            type: string
            format: binary
        typeMapping:
          type: string
          description: A JSON object from directory path to record type. Null leaves
            a directory out.
        replaceEdits:
          type: boolean
          default: false
          description: Overwrite text that was edited in the app instead of skipping.
        dryRun:
          type: boolean
          default: false
      required:
      - file
    MarkdownReport:
      type: object
      description: What a Markdown import changed or, with `dryRun`, would change.
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        changedFields:
          type: array
          items:
            $ref: '#/components/schemas/ChangedField'
        directories:
          type: array
          items:
            $ref: '#/components/schemas/NoteDirectory'
        omittedEmbedCount:
          type: integer
        omittedQueryCount:
          type: integer
        omittedCommentCount:
          type: integer
        skippedFiles:
          type: array
          items:
            $ref: '#/components/schemas/SkippedFile'
      required:
      - changedFields
      - createdCount
      - directories
      - omittedCommentCount
      - omittedEmbedCount
      - omittedQueryCount
      - skippedFiles
      - unchangedCount
      - updatedCount
    NoteDirectory:
      type: object
      description: A directory and the record types of its notes. The top level has
        an empty `path`.
      properties:
        path:
          type: string
        noteCount:
          type: integer
        recordTypes:
          type: array
          items:
            $ref: '#/components/schemas/NoteRecordType'
      required:
      - noteCount
      - path
      - recordTypes
    NoteRecordType:
      enum:
      - adventure
      - npc
      - location
      - readAloud
      - handout
      type: string
    PaginatedAdventureList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Adventure'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedCampaignList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Campaign'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedFactionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Faction'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedLibraryItemList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItem'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedLinkList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Link'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedPlotList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Plot'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedPlotPartList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlotPart'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedRelationshipList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Relationship'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedRoleList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedScenarioList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Scenario'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedScheduleEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEntry'
        next:
          type:
          - string
          - 'null'
          format: uri
    PaginatedTrashEntryList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TrashEntry'
        next:
          type:
          - string
          - 'null'
          format: uri
    Plot:
      type: object
      description: A storyline of a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        organizerNotes:
          type: string
          maxLength: 50000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - scenarioId
      - title
      - organizerNotes
      - createdAt
      - updatedAt
    PlotPart:
      type: object
      description: The part of one role in a plot, as its player is told.
      properties:
        id:
          type: string
          format: uuid
        plotId:
          type: string
          format: uuid
        roleId:
          type: string
          format: uuid
        playerText:
          type: string
          maxLength: 50000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - plotId
      - roleId
      - playerText
      - createdAt
      - updatedAt
    PlotPartRequest:
      type: object
      description: The part of one role in a plot, as its player is told.
      properties:
        id:
          type: string
          format: uuid
        plotId:
          type: string
          format: uuid
        roleId:
          type: string
          format: uuid
        playerText:
          type: string
          maxLength: 50000
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - plotId
      - roleId
    PlotRequest:
      type: object
      description: A storyline of a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        organizerNotes:
          type: string
          maxLength: 50000
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - scenarioId
      - title
    Profile:
      type: object
      description: The anonymous identity. `aiUsesToday` counts the drafts of the
        UTC date `aiDay`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        language:
          $ref: '#/components/schemas/Language'
        createdAt:
          type: string
          format: date-time
          readOnly: true
        aiUsesToday:
          type: integer
          readOnly: true
        aiDay:
          type: string
          format: date
          readOnly: true
      required:
      - aiDay
      - aiUsesToday
      - createdAt
      - id
      - language
    ProfileRequest:
      type: object
      description: The anonymous identity. `aiUsesToday` counts the drafts of the
        UTC date `aiDay`.
      properties:
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
    RecordCollections:
      type: object
      description: One list of records per entity type.
      properties:
        campaigns:
          type: array
          items:
            $ref: '#/components/schemas/Campaign'
        adventures:
          type: array
          items:
            $ref: '#/components/schemas/Adventure'
        scenarios:
          type: array
          items:
            $ref: '#/components/schemas/Scenario'
        factions:
          type: array
          items:
            $ref: '#/components/schemas/Faction'
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        libraryItems:
          type: array
          items:
            $ref: '#/components/schemas/LibraryItem'
        links:
          type: array
          items:
            $ref: '#/components/schemas/Link'
        relationships:
          type: array
          items:
            $ref: '#/components/schemas/Relationship'
        plots:
          type: array
          items:
            $ref: '#/components/schemas/Plot'
        plotParts:
          type: array
          items:
            $ref: '#/components/schemas/PlotPart'
        scheduleEntries:
          type: array
          items:
            $ref: '#/components/schemas/ScheduleEntry'
    Relationship:
      type: object
      description: A directed relationship from a role to either another role or an
        NPC.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        sourceRoleId:
          type: string
          format: uuid
        targetRoleId:
          type:
          - string
          - 'null'
          format: uuid
        targetNpcId:
          type:
          - string
          - 'null'
          format: uuid
        playerText:
          type: string
          maxLength: 50000
        organizerNotes:
          type: string
          maxLength: 50000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - scenarioId
      - sourceRoleId
      - targetRoleId
      - targetNpcId
      - playerText
      - organizerNotes
      - createdAt
      - updatedAt
    RelationshipRequest:
      type: object
      description: A directed relationship from a role to either another role or an
        NPC.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        sourceRoleId:
          type: string
          format: uuid
        targetRoleId:
          type:
          - string
          - 'null'
          format: uuid
        targetNpcId:
          type:
          - string
          - 'null'
          format: uuid
        playerText:
          type: string
          maxLength: 50000
        organizerNotes:
          type: string
          maxLength: 50000
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - scenarioId
      - sourceRoleId
    Role:
      type: object
      description: A player character in a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        factionId:
          type:
          - string
          - 'null'
          format: uuid
        additionalFactionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50000
        name:
          type: string
          maxLength: 80
        playerName:
          type: string
          maxLength: 80
        brief:
          type: string
          maxLength: 50000
        goals:
          type: string
          maxLength: 50000
        secrets:
          type: string
          maxLength: 50000
        playerText:
          type: string
          maxLength: 50000
        organizerNotes:
          type: string
          maxLength: 50000
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - scenarioId
      - factionId
      - additionalFactionIds
      - name
      - playerName
      - brief
      - goals
      - secrets
      - playerText
      - organizerNotes
      - createdAt
      - updatedAt
    RoleMoveRequest:
      type: object
      description: The roles to move, and their new main faction. Null unassigns them.
      properties:
        roleIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
        factionId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - factionId
      - roleIds
    RoleRequest:
      type: object
      description: A player character in a scenario.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        factionId:
          type:
          - string
          - 'null'
          format: uuid
        additionalFactionIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 50000
        name:
          type: string
          minLength: 1
          maxLength: 80
        playerName:
          type: string
          maxLength: 80
        brief:
          type: string
          maxLength: 50000
        goals:
          type: string
          maxLength: 50000
        secrets:
          type: string
          maxLength: 50000
        playerText:
          type: string
          maxLength: 50000
        organizerNotes:
          type: string
          maxLength: 50000
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - name
      - scenarioId
    RoleSelectionRequest:
      type: object
      description: The roles of a bulk operation.
      properties:
        roleIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5000
      required:
      - roleIds
    Scenario:
      type: object
      description: A LARP.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        premise:
          type: string
          maxLength: 50000
        playerCount:
          type: integer
          maximum: 2000
          minimum: 0
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - title
      - premise
      - playerCount
      - createdAt
      - updatedAt
    ScenarioDuplicateRequest:
      type: object
      description: The id and the title of the copy.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - id
      - title
    ScenarioRequest:
      type: object
      description: A LARP.
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        premise:
          type: string
          maxLength: 50000
        playerCount:
          type: integer
          maximum: 2000
          minimum: 0
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - title
    Scene:
      type: object
      properties:
        title:
          type: string
          default: ''
          maxLength: 120
        body:
          type: string
          default: ''
          maxLength: 50000
    SceneDraft:
      type: object
      properties:
        title:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 50000
      required:
      - body
      - title
    SceneRequest:
      type: object
      properties:
        title:
          type: string
          default: ''
          maxLength: 120
        body:
          type: string
          default: ''
          maxLength: 50000
    ScheduleEntry:
      type: object
      description: An event at `startOffsetMinutes` after the start of the game.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        startOffsetMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        title:
          type: string
          maxLength: 120
        organizerNotes:
          type: string
          maxLength: 50000
        plotId:
          type:
          - string
          - 'null'
          format: uuid
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - id
      - scenarioId
      - startOffsetMinutes
      - title
      - organizerNotes
      - plotId
      - createdAt
      - updatedAt
    ScheduleEntryRequest:
      type: object
      description: An event at `startOffsetMinutes` after the start of the game.
      properties:
        id:
          type: string
          format: uuid
        scenarioId:
          type: string
          format: uuid
        startOffsetMinutes:
          type: integer
          maximum: 2147483647
          minimum: 0
        title:
          type: string
          minLength: 1
          maxLength: 120
        organizerNotes:
          type: string
          maxLength: 50000
        plotId:
          type:
          - string
          - 'null'
          format: uuid
        updatedAt:
          type: string
          format: date-time
          description: A PUT must carry the loaded value.
      required:
      - scenarioId
      - startOffsetMinutes
      - title
    SchemaVersion:
      enum:
      - 1
      type: integer
    Session:
      type: object
      description: A new profile and its bearer token.
      properties:
        profileId:
          type: string
          format: uuid
          readOnly: true
        token:
          type: string
          readOnly: true
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
      - profileId
      - token
    SessionRequest:
      type: object
      description: A new profile and its bearer token.
      properties:
        language:
          $ref: '#/components/schemas/Language'
      required:
      - language
    SkipCode:
      enum:
      - ambiguous_name
      - attachment
      - duplicate_name
      - edited_in_app
      - empty_note
      - extra_cells
      - invalid_front_matter
      - missing_name
      - npc_pair
      - self_relationship
      - too_long
      - total_row
      - unreadable_note
      - unresolved_name
      type: string
    SkippedFile:
      type: object
      description: A row or file that was not imported. `name` and `fieldName` are
        empty unless they apply.
      properties:
        code:
          $ref: '#/components/schemas/SkipCode'
        name:
          type: string
        fieldName:
          type: string
        path:
          type: string
      required:
      - code
      - fieldName
      - name
      - path
    SkippedRow:
      type: object
      description: A row or file that was not imported. `name` and `fieldName` are
        empty unless they apply.
      properties:
        code:
          $ref: '#/components/schemas/SkipCode'
        name:
          type: string
        fieldName:
          type: string
        rowNumber:
          type: integer
      required:
      - code
      - fieldName
      - name
      - rowNumber
    SpreadsheetColumn:
      type: object
      description: A column and its field. `isUnknown` marks a header that was not
        recognized.
      properties:
        header:
          type: string
        sampleValue:
          type: string
        fieldName:
          type:
          - string
          - 'null'
        isUnknown:
          type: boolean
        filterOptions:
          type: array
          items:
            $ref: '#/components/schemas/FilterOption'
      required:
      - fieldName
      - filterOptions
      - header
      - isUnknown
      - sampleValue
    SpreadsheetImportEntityType:
      enum:
      - role
      - relationship
      - plot
      - npc
      - location
      - readAloud
      - handout
      type: string
    SpreadsheetImportRequest:
      type: object
      description: A CSV, TSV or xlsx file. Roles, relationships and plots need a
        `scenarioId`.
      properties:
        file:
          type: string
          format: binary
        entityType:
          $ref: '#/components/schemas/SpreadsheetImportEntityType'
        scenarioId:
          type: string
          format: uuid
        sheetIndex:
          type: integer
          minimum: 0
          description: By default, the sheet with the most known headers.
        columnMapping:
          type: string
          description: A JSON list with one of the report's `fieldNames`, or null,
            per column.
        rowFilter:
          type: string
          description: A JSON object `{columnIndex, values}`.
        dryRun:
          type: boolean
          default: false
      required:
      - entityType
      - file
    SpreadsheetReport:
      type: object
      description: What a spreadsheet import changed or, with `dryRun`, would change.
      properties:
        createdCount:
          type: integer
        updatedCount:
          type: integer
        unchangedCount:
          type: integer
        changedFields:
          type: array
          items:
            $ref: '#/components/schemas/ChangedField'
        sheetNames:
          type: array
          items:
            type: string
        sheetIndex:
          type: integer
        columns:
          type: array
          items:
            $ref: '#/components/schemas/SpreadsheetColumn'
        fieldNames:
          type: array
          items:
            type: string
        missingFieldNames:
          type: array
          items:
            type: string
        headerRowNumber:
          type: integer
        rowCount:
          type: integer
        filteredRowCount:
          type: integer
        factionCount:
          type: integer
        skippedRows:
          type: array
          items:
            $ref: '#/components/schemas/SkippedRow'
      required:
      - changedFields
      - columns
      - createdCount
      - factionCount
      - fieldNames
      - filteredRowCount
      - headerRowNumber
      - missingFieldNames
      - rowCount
      - sheetIndex
      - sheetNames
      - skippedRows
      - unchangedCount
      - updatedCount
    SyncPage:
      type: object
      description: The records that were written or deleted after a cursor.
      properties:
        cursor:
          type: string
        hasNextPage:
          type: boolean
        profile:
          $ref: '#/components/schemas/Profile'
        records:
          $ref: '#/components/schemas/RecordCollections'
        deletedIds:
          $ref: '#/components/schemas/DeletedIds'
      required:
      - cursor
      - deletedIds
      - hasNextPage
      - profile
      - records
    TrashEntry:
      type: object
      description: A deleted record. Its dependants have no entry of their own.
      properties:
        id:
          type: string
          format: uuid
          description: The id of the deleted record.
        entityType:
          $ref: '#/components/schemas/EntityType'
        title:
          type: string
        deletedAt:
          type: string
          format: date-time
      required:
      - deletedAt
      - entityType
      - id
      - title
    UploadError:
      type: object
      description: A refused upload, with the exceeded `limit` or the malformed `rowNumber`
        if one applies.
      properties:
        code:
          type: string
        message:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        currentRecord:
          type: object
          additionalProperties: {}
          description: The stored record, when `code` is `conflict`.
        limit:
          type: integer
        rowNumber:
          type: integer
      required:
      - code
      - message
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
