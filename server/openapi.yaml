openapi: 3.0.3
info:
  title: Lintel API
  version: 1.0.0
paths:
  /access-events:
    get:
      operationId: listAccessEvents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: visitId
        schema:
          type: string
          format: uuid
      tags:
      - access-events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAccessEventList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /access-events/{id}:
    get:
      operationId: getAccessEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessEvent'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /access-points:
    get:
      operationId: listAccessPoints
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - access-points
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAccessPointList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /access-points/{id}:
    get:
      operationId: getAccessPoint
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-points
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessPoint'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /access-points/{id}/open:
    post:
      operationId: openAccessPoint
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-points
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenCommandRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenResult'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /access-points/{id}/open-failures:
    post:
      operationId: logOpenFailure
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - access-points
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenFailureRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessEvent'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /alerts:
    get:
      operationId: listAlerts
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAlertList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /alerts/{id}:
    get:
      operationId: getAlert
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Alert'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/profile:
    get:
      operationId: getProfile
      tags:
      - auth
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffUser'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateProfile
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffUser'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auth/refresh:
    post:
      operationId: refreshToken
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /call-logs:
    get:
      operationId: listCallLogs
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: state
        schema:
          type: string
          x-spec-enum-id: 7fbe35cbd185bd76
          enum:
          - active
          - ended
          - ringing
      tags:
      - call-logs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCallLogList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /call-logs/{id}:
    get:
      operationId: getCallLog
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - call-logs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CallLog'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /call-logs/{id}/open-door:
    post:
      operationId: openCallDoor
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - call-logs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenCommandRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenResult'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cameras:
    get:
      operationId: listCameras
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - cameras
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCameraList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cameras/{id}:
    get:
      operationId: getCamera
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cameras
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Camera'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cameras/{id}/thumbnail:
    get:
      operationId: getCameraThumbnail
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cameras
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /health:
    get:
      operationId: checkHealth
      tags:
      - health
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /incidents:
    get:
      operationId: listIncidents
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: state
        schema:
          type: string
          enum:
          - acknowledged
          - open
          - resolved
          - unresolved
        description: |+
          `unresolved` selects open and acknowledged incidents.

      tags:
      - incidents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIncidentList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: reportIncident
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewIncidentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /incidents/{id}:
    get:
      operationId: getIncident
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /incidents/{id}/acknowledge:
    post:
      operationId: acknowledgeIncident
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /incidents/{id}/resolve:
    post:
      operationId: resolveIncident
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IncidentResolutionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Incident'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /incidents/{id}/snapshot:
    get:
      operationId: getIncidentSnapshot
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - incidents
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /intercoms:
    get:
      operationId: listIntercoms
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - intercoms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedIntercomList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /intercoms/{id}:
    get:
      operationId: getIntercom
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - intercoms
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Intercom'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages:
    get:
      operationId: listPackages
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
        description: A unit's label, or part of a resident's or receiver's name, tracking
          number, carrier or description.
      - in: query
        name: state
        schema:
          type: string
          x-spec-enum-id: a71dabb572948285
          enum:
          - delivered
          - received
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
      tags:
      - packages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPackageList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createPackage
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPackageRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}:
    get:
      operationId: getPackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/hand-over:
    post:
      operationId: handOverPackage
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/HandOverRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/photo:
    get:
      operationId: getPackagePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: uploadPackagePhoto
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      requestBody:
        content:
          image/jpeg:
            schema:
              type: string
              format: binary
          image/png:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Package'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/{id}/thumbnail:
    get:
      operationId: getPackageThumbnail
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - packages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /packages/carriers:
    get:
      operationId: getRecentCarriers
      tags:
      - packages
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecentCarriers'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /parking-spaces:
    get:
      operationId: listParkingSpaces
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - parking-spaces
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedParkingSpaceList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /parking-spaces/{id}:
    get:
      operationId: getParkingSpace
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - parking-spaces
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ParkingSpace'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /push/test-ring:
    post:
      operationId: requestTestRing
      description: Emit `test_ring` to the sockets of the requesting session after
        ten seconds.
      tags:
      - push
      security:
      - jwtAuth: []
      responses:
        '202':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recurring-authorizations:
    get:
      operationId: listRecurringAuthorizations
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      tags:
      - recurring-authorizations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecurringAuthorizationList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /recurring-authorizations/{id}:
    get:
      operationId: getRecurringAuthorization
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recurring-authorizations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecurringAuthorization'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shift-notes:
    get:
      operationId: listShiftNotes
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: recent
        schema:
          type: boolean
        description: If true, only the notes of the last 7 days.
      tags:
      - shift-notes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedShiftNoteList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createShiftNote
      tags:
      - shift-notes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewShiftNoteRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftNote'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftNote'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shift-notes/{id}:
    get:
      operationId: getShiftNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shift-notes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftNote'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /shift-notes/{id}/confirm:
    post:
      operationId: confirmShiftNote
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shift-notes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShiftNote'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites/{id}:
    get:
      operationId: getSite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Site'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /sites/{id}/setup:
    get:
      operationId: getSiteSetup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - sites
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SiteSetup'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /units:
    get:
      operationId: listUnits
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: search
        schema:
          type: string
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUnitList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /units/{id}:
    get:
      operationId: getUnit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - units
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Unit'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits:
    get:
      operationId: listVisits
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - name: pageSize
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: passCode
        schema:
          type: string
        description: Finds an invitation in all history, also a cancelled one. Replaces
          `search`.
      - in: query
        name: search
        schema:
          type: string
        description: Part of a name or plate. From three characters it covers all
          history.
      - in: query
        name: state
        schema:
          type: string
          x-spec-enum-id: 33c689c6f163d591
          enum:
          - cancelled
          - expected
          - inside
          - left
      - in: query
        name: unitId
        schema:
          type: string
          format: uuid
        description: Lists the unit's visits of all history, current ones first. Replaces
          `search`.
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedVisitList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createVisit
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewVisitRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits/{id}:
    get:
      operationId: getVisit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateVisit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedVisitFieldsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: cancelVisit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits/{id}/entry:
    post:
      operationId: markVisitEntry
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EntryRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits/{id}/exit:
    post:
      operationId: markVisitExit
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MovementRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits/{id}/retry-parking:
    post:
      operationId: retryVisitParking
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
          description: ''
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitConflict'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /visits/suggestions:
    get:
      operationId: listVisitorSuggestions
      description: The latest visit of each of at most eight earlier visitors.
      parameters:
      - in: query
        name: search
        schema:
          type: string
          minLength: 1
          maxLength: 100
        description: At least three characters of a name or plate.
        required: true
      tags:
      - visits
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitorSuggestionList'
          description: ''
        4XX:
          description: The request was rejected.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /socket.io/:
    get:
      operationId: upgrade_to_socket
      description: Opens a phone's Socket.IO connection. Requires a Socket.IO client.
      responses:
        '101':
          description: The payloads of the messages in `x-socket-messages`.
          content:
            application/json:
              schema:
                anyOf:
                - $ref: '#/components/schemas/Acknowledgement'
                - $ref: '#/components/schemas/CallAnswerRequest'
                - $ref: '#/components/schemas/CallCandidate'
                - $ref: '#/components/schemas/CallCandidateRequest'
                - $ref: '#/components/schemas/CallDeclineRequest'
                - $ref: '#/components/schemas/CallHangupRequest'
                - $ref: '#/components/schemas/CallLog'
                - $ref: '#/components/schemas/TestRing'
components:
  schemas:
    AccessEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        accessPointId:
          type: string
          format: uuid
          nullable: true
          title: Door
          readOnly: true
        accessPointName:
          type: string
          nullable: true
        kind:
          enum:
          - remote_open
          - visitor_entry
          - visitor_exit
          - denied
          - forced
          type: string
          x-spec-enum-id: cffc6bf623bd78f5
          readOnly: true
          title: Event
        result:
          enum:
          - ok
          - failed
          type: string
          x-spec-enum-id: 4c60a51d3e5e13c6
          readOnly: true
        failureReason:
          enum:
          - timeout
          - unconfirmed
          - expired
          - inactive
          - unreachable
          - refused
          - credentials_rejected
          - certificate_untrusted
          - address_not_allowed
          - not_monostable
          - null
          type: string
          x-spec-enum-id: 796fad4dcd18f960
          readOnly: true
          nullable: true
        incidentId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        actorId:
          type: string
          format: uuid
          nullable: true
          title: Staff member
          readOnly: true
        actorName:
          type: string
          nullable: true
        visitId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        visitorName:
          type: string
          nullable: true
        at:
          type: string
          format: date-time
          readOnly: true
          title: Time
      required:
      - accessPointId
      - accessPointName
      - actorId
      - actorName
      - at
      - failureReason
      - id
      - incidentId
      - kind
      - result
      - siteId
      - visitId
      - visitorName
    AccessPoint:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        type:
          enum:
          - door
          - barrier
          type: string
          x-spec-enum-id: aa4526cd2c34f078
          readOnly: true
        active:
          type: boolean
          readOnly: true
        isDefault:
          type: boolean
          readOnly: true
          title: Visitors use it by default
        cameraId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        online:
          type: boolean
          readOnly: true
        offlineSince:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - active
      - cameraId
      - id
      - isDefault
      - name
      - offlineSince
      - online
      - siteId
      - type
      - updatedAt
    AccessToken:
      type: object
      properties:
        token:
          type: string
          maxLength: 1024
      required:
      - token
    Acknowledgement:
      type: object
      description: The reply to a client event. `error` is null if the server accepted
        the event.
      properties:
        error:
          allOf:
          - $ref: '#/components/schemas/ErrorBody'
          readOnly: true
          nullable: true
      required:
      - error
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - remote_open
          - remote_open_failed
          - remote_open_unconfirmed
          - visitor_entry
          - visitor_exit
          - denied
          - forced
          - missed_call
          - overstay
          - incident_raised
          - incident_resolved
          type: string
          x-spec-enum-id: c3538011d48dd954
          readOnly: true
        subjectType:
          enum:
          - access_event
          - access_point
          - call_log
          - camera
          - incident
          - intercom
          - visit
          type: string
          x-spec-enum-id: d24b403c3872b223
          readOnly: true
        subjectId:
          type: string
          format: uuid
          readOnly: true
        subjectName:
          type: string
          readOnly: true
        location:
          type: string
          readOnly: true
        actorId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        actorName:
          type: string
          nullable: true
        incidentKind:
          enum:
          - forced_door
          - device_offline
          - credentials_rejected
          - deny_list_match
          - manual
          - null
          type: string
          x-spec-enum-id: 1f765797a45e36cf
          readOnly: true
          nullable: true
        incidentSubjectType:
          enum:
          - access_event
          - access_point
          - call_log
          - camera
          - incident
          - intercom
          - visit
          - null
          type: string
          x-spec-enum-id: be99bce343efd4dc
          readOnly: true
          nullable: true
        isAudible:
          type: boolean
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
      required:
      - actorId
      - actorName
      - at
      - id
      - incidentKind
      - incidentSubjectType
      - isAudible
      - kind
      - location
      - siteId
      - subjectId
      - subjectName
      - subjectType
    CallAnswer:
      type: object
      properties:
        callId:
          type: string
          format: uuid
        sdp:
          type: string
          maxLength: 32768
          pattern: ^v=0
      required:
      - callId
      - sdp
    CallAnswerRequest:
      type: object
      properties:
        callId:
          type: string
          format: uuid
        sdp:
          type: string
          minLength: 1
          maxLength: 32768
          pattern: ^v=0
      required:
      - callId
      - sdp
    CallCandidate:
      type: object
      description: A null `candidate` marks the end of the sender's candidates.
      properties:
        callId:
          type: string
          format: uuid
        candidate:
          allOf:
          - $ref: '#/components/schemas/IceCandidate'
          nullable: true
      required:
      - callId
      - candidate
    CallCandidateRequest:
      type: object
      description: A null `candidate` marks the end of the sender's candidates.
      properties:
        callId:
          type: string
          format: uuid
        candidate:
          allOf:
          - $ref: '#/components/schemas/IceCandidateRequest'
          nullable: true
      required:
      - callId
      - candidate
    CallDeclineRequest:
      type: object
      properties:
        callId:
          type: string
          format: uuid
      required:
      - callId
    CallHangupRequest:
      type: object
      properties:
        callId:
          type: string
          format: uuid
        mediaFailed:
          type: boolean
          default: false
      required:
      - callId
    CallLog:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        intercomId:
          type: string
          format: uuid
          readOnly: true
        intercomName:
          type: string
          readOnly: true
        accessPointId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cameraId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        hasDisplay:
          type: boolean
          readOnly: true
        state:
          enum:
          - ringing
          - active
          - ended
          type: string
          x-spec-enum-id: 7fbe35cbd185bd76
          readOnly: true
        outcome:
          enum:
          - answered
          - declined
          - missed
          - null
          type: string
          x-spec-enum-id: 4a758c50d98152a6
          readOnly: true
          nullable: true
        endReason:
          enum:
          - timeout
          - declined
          - cancelled
          - phone_hangup
          - intercom_hangup
          - media_failed
          - phone_disconnected
          - intercom_disconnected
          - null
          type: string
          x-spec-enum-id: 1bb5fd8fd2da5858
          readOnly: true
          nullable: true
          title: How it ended
        startedAt:
          type: string
          format: date-time
          readOnly: true
          title: Time
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        answeredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Answered
        endedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Ended
        answeredBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        answeredByName:
          type: string
          readOnly: true
          nullable: true
        declinedBy:
          type: array
          items:
            type: string
            format: uuid
          readOnly: true
        doorOpened:
          type: boolean
          readOnly: true
        offer:
          allOf:
          - $ref: '#/components/schemas/CallOffer'
          nullable: true
          readOnly: true
      required:
      - accessPointId
      - answeredAt
      - answeredBy
      - answeredByName
      - cameraId
      - declinedBy
      - doorOpened
      - endReason
      - endedAt
      - expiresAt
      - hasDisplay
      - id
      - intercomId
      - intercomName
      - offer
      - outcome
      - siteId
      - startedAt
      - state
    CallOffer:
      type: object
      properties:
        sdp:
          type: string
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - iceServers
      - sdp
    Camera:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        active:
          type: boolean
          readOnly: true
        online:
          type: boolean
          readOnly: true
        streamUrlExpiresAt:
          type: string
          format: date-time
          nullable: true
          readOnly: true
        streamUrl:
          type: string
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        thumbnailAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Latest picture
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - active
      - id
      - name
      - online
      - siteId
      - streamUrl
      - streamUrlExpiresAt
      - thumbnailAt
      - thumbnailUrl
      - updatedAt
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - email
      - password
    EntryRequest:
      type: object
      properties:
        recordedBy:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
        denyListOverrideNote:
          type: string
          nullable: true
          maxLength: 500
        queued:
          type: boolean
          description: True for a write from the offline queue, which the deny list
            never refuses.
    ErrorBody:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    HandOverRequest:
      type: object
      properties:
        recordedBy:
          type: string
          format: uuid
        receivedBy:
          type: string
          minLength: 1
          maxLength: 120
        deliveredAt:
          type: string
          format: date-time
      required:
      - receivedBy
    IceCandidate:
      type: object
      properties:
        candidate:
          type: string
          maxLength: 512
        sdpMid:
          type: string
          nullable: true
          maxLength: 32
        sdpMLineIndex:
          type: integer
          maximum: 255
          minimum: 0
          nullable: true
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceCandidateRequest:
      type: object
      properties:
        candidate:
          type: string
          minLength: 1
          maxLength: 512
        sdpMid:
          type: string
          nullable: true
          minLength: 1
          maxLength: 32
        sdpMLineIndex:
          type: integer
          maximum: 255
          minimum: 0
          nullable: true
      required:
      - candidate
      - sdpMLineIndex
      - sdpMid
    IceServer:
      type: object
      properties:
        urls:
          type: array
          items:
            type: string
            pattern: '^(stun|turn)s?:'
          minItems: 1
        username:
          type: string
        credential:
          type: string
      required:
      - urls
    Incident:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - forced_door
          - device_offline
          - credentials_rejected
          - deny_list_match
          - manual
          type: string
          x-spec-enum-id: 85d5a349d4135c76
          readOnly: true
        source:
          enum:
          - access
          - manual
          - device
          type: string
          x-spec-enum-id: 2ad5f7db85b9ceb2
          readOnly: true
        title:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
          title: Details
        location:
          type: string
          readOnly: true
        at:
          type: string
          format: date-time
          readOnly: true
          title: Time
        occurrenceCount:
          type: integer
          readOnly: true
          title: Times it happened
        subjectType:
          enum:
          - access_event
          - access_point
          - call_log
          - camera
          - incident
          - intercom
          - visit
          - null
          type: string
          x-spec-enum-id: be99bce343efd4dc
          readOnly: true
          nullable: true
        subjectId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        subjectName:
          type: string
          readOnly: true
          title: Device or visitor
        cameraId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        snapshotUrl:
          type: string
          nullable: true
          readOnly: true
        state:
          enum:
          - open
          - acknowledged
          - resolved
          type: string
          x-spec-enum-id: 7f537da763d25c2c
          readOnly: true
        reportedById:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        reportedByName:
          type: string
          nullable: true
        acknowledgedById:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        acknowledgedByName:
          type: string
          nullable: true
        acknowledgedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Acknowledged
        resolvedById:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        resolvedByName:
          type: string
          nullable: true
        resolvedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Resolved
        note:
          type: string
          readOnly: true
          title: How it was resolved
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - acknowledgedAt
      - acknowledgedById
      - acknowledgedByName
      - at
      - cameraId
      - description
      - id
      - kind
      - location
      - note
      - occurrenceCount
      - reportedById
      - reportedByName
      - resolvedAt
      - resolvedById
      - resolvedByName
      - siteId
      - snapshotUrl
      - source
      - state
      - subjectId
      - subjectName
      - subjectType
      - title
      - updatedAt
    IncidentResolutionRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - note
    Intercom:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        accessPointId:
          type: string
          format: uuid
          nullable: true
          title: Door that it opens
          readOnly: true
        cameraId:
          type: string
          format: uuid
          nullable: true
          title: Camera shown while it rings
          readOnly: true
        hasDisplay:
          type: boolean
          readOnly: true
          title: Has a screen that shows staff
        online:
          type: boolean
          readOnly: true
      required:
      - accessPointId
      - cameraId
      - hasDisplay
      - id
      - name
      - online
      - siteId
    IntercomCall:
      type: object
      description: A call as its intercom receives it, without staff data.
      properties:
        callId:
          type: string
          format: uuid
          readOnly: true
        expiresAt:
          type: string
          format: date-time
          readOnly: true
        endReason:
          enum:
          - timeout
          - declined
          - cancelled
          - phone_hangup
          - intercom_hangup
          - media_failed
          - phone_disconnected
          - intercom_disconnected
          - null
          type: string
          x-spec-enum-id: 1bb5fd8fd2da5858
          readOnly: true
          nullable: true
          title: How it ended
        doorOpened:
          type: boolean
          readOnly: true
      required:
      - callId
      - doorOpened
      - endReason
      - expiresAt
    IntercomReady:
      type: object
      properties:
        iceServers:
          type: array
          items:
            $ref: '#/components/schemas/IceServer'
      required:
      - iceServers
    IntercomRingRequest:
      type: object
      properties:
        sdp:
          type: string
          minLength: 1
          maxLength: 32768
          pattern: ^v=0
      required:
      - sdp
    MovementRequest:
      type: object
      properties:
        recordedBy:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
    NewIncidentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        location:
          type: string
          nullable: true
          maxLength: 120
        description:
          type: string
          nullable: true
          maxLength: 2000
      required:
      - title
    NewPackageRequest:
      type: object
      properties:
        recordedBy:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        unitId:
          type: string
          format: uuid
        carrier:
          type: string
          nullable: true
          maxLength: 60
        description:
          type: string
          nullable: true
          maxLength: 200
        storageLocation:
          type: string
          nullable: true
          maxLength: 60
        trackingNumber:
          type: string
          nullable: true
          maxLength: 64
        receivedAt:
          type: string
          format: date-time
      required:
      - unitId
    NewShiftNoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 2000
      required:
      - text
    NewVisitRequest:
      type: object
      properties:
        denyListOverrideNote:
          type: string
          nullable: true
          maxLength: 500
        queued:
          type: boolean
          description: True for a write from the offline queue, which the deny list
            never refuses.
        visitorName:
          type: string
          minLength: 1
          maxLength: 120
        document:
          type: string
          nullable: true
          maxLength: 40
        unitId:
          type: string
          format: uuid
        reason:
          type: string
          nullable: true
          maxLength: 200
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        needsParking:
          type: boolean
        plate:
          type: string
          nullable: true
          maxLength: 20
        acceptedParkingIssue:
          enum:
          - no_space
          - time_mismatch
          - unconfirmed
          type: string
          x-spec-enum-id: 379da1865331cfc0
        recordedBy:
          type: string
          format: uuid
        id:
          type: string
          format: uuid
        kind:
          enum:
          - walkin
          - invitation
          type: string
          x-spec-enum-id: a6f134e629569fb7
        at:
          type: string
          format: date-time
      required:
      - endAt
      - startAt
      - unitId
      - visitorName
    OpenCommandRequest:
      type: object
      properties:
        eventId:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
    OpenFailureRequest:
      type: object
      properties:
        recordedBy:
          type: string
          format: uuid
        eventId:
          type: string
          format: uuid
        at:
          type: string
          format: date-time
      required:
      - eventId
    OpenResult:
      type: object
      properties:
        result:
          enum:
          - ok
          - failed
          type: string
          x-spec-enum-id: dd8f4a127103967e
        failureReason:
          enum:
          - timeout
          - unconfirmed
          - expired
          - inactive
          - unreachable
          - refused
          - credentials_rejected
          - certificate_untrusted
          - address_not_allowed
          - not_monostable
          type: string
          x-spec-enum-id: 796fad4dcd18f960
      required:
      - result
    Package:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        unitId:
          type: string
          format: uuid
          readOnly: true
        unitLabel:
          type: string
        carrier:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        storageLocation:
          type: string
          readOnly: true
        trackingNumber:
          type: string
          readOnly: true
        photoUrl:
          type: string
          nullable: true
          readOnly: true
        thumbnailUrl:
          type: string
          nullable: true
          readOnly: true
        state:
          enum:
          - received
          - delivered
          type: string
          x-spec-enum-id: a71dabb572948285
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          title: Received
        handledBy:
          type: string
          format: uuid
        handledByName:
          type: string
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Handed over
        receivedBy:
          type: string
          readOnly: true
          title: Collected by
        deliveredBy:
          type: string
          format: uuid
          nullable: true
        deliveredByName:
          type: string
          nullable: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - carrier
      - deliveredAt
      - deliveredBy
      - deliveredByName
      - description
      - handledBy
      - handledByName
      - id
      - photoUrl
      - receivedAt
      - receivedBy
      - siteId
      - state
      - storageLocation
      - thumbnailUrl
      - trackingNumber
      - unitId
      - unitLabel
      - updatedAt
    PaginatedAccessEventList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccessEvent'
        next:
          type: string
          nullable: true
    PaginatedAccessPointList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AccessPoint'
        next:
          type: string
          nullable: true
    PaginatedAlertList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Alert'
        next:
          type: string
          nullable: true
    PaginatedCallLogList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CallLog'
        next:
          type: string
          nullable: true
    PaginatedCameraList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Camera'
        next:
          type: string
          nullable: true
    PaginatedIncidentList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Incident'
        next:
          type: string
          nullable: true
    PaginatedIntercomList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Intercom'
        next:
          type: string
          nullable: true
    PaginatedPackageList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Package'
        next:
          type: string
          nullable: true
    PaginatedParkingSpaceList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ParkingSpace'
        next:
          type: string
          nullable: true
    PaginatedRecurringAuthorizationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecurringAuthorization'
        next:
          type: string
          nullable: true
    PaginatedShiftNoteList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ShiftNote'
        next:
          type: string
          nullable: true
    PaginatedUnitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Unit'
        next:
          type: string
          nullable: true
    PaginatedVisitList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          nullable: true
    ParkingSpace:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
        active:
          type: boolean
          readOnly: true
      required:
      - active
      - id
      - label
      - siteId
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedProfileUpdateRequest:
      type: object
      properties:
        pushToken:
          type: string
          nullable: true
          maxLength: 200
    PatchedVisitFieldsRequest:
      type: object
      properties:
        denyListOverrideNote:
          type: string
          nullable: true
          maxLength: 500
        queued:
          type: boolean
          description: True for a write from the offline queue, which the deny list
            never refuses.
        visitorName:
          type: string
          minLength: 1
          maxLength: 120
        document:
          type: string
          nullable: true
          maxLength: 40
        unitId:
          type: string
          format: uuid
        reason:
          type: string
          nullable: true
          maxLength: 200
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        needsParking:
          type: boolean
        plate:
          type: string
          nullable: true
          maxLength: 20
        acceptedParkingIssue:
          enum:
          - no_space
          - time_mismatch
          - unconfirmed
          type: string
          x-spec-enum-id: 379da1865331cfc0
    RecentCarriers:
      type: object
      properties:
        carriers:
          type: array
          items:
            type: string
      required:
      - carriers
    RecurringAuthorization:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        visitorName:
          type: string
          readOnly: true
          title: Visitor
        document:
          type: string
          readOnly: true
          title: ID document
        plate:
          type: string
          readOnly: true
          title: Licence plate
        plateNorm:
          type: string
          readOnly: true
        unitId:
          type: string
          format: uuid
          readOnly: true
        unitLabel:
          type: string
        reason:
          type: string
          readOnly: true
        weekdays:
          type: array
          items:
            type: integer
          description: 1 is Monday and 7 is Sunday.
        startTime:
          type: string
          format: time
          readOnly: true
          nullable: true
          title: From (time)
          description: Leave both times empty for all day.
        endTime:
          type: string
          format: time
          readOnly: true
          nullable: true
          title: Until (time)
        validFrom:
          type: string
          format: date
          readOnly: true
          title: First day
        validUntil:
          type: string
          format: date
          readOnly: true
          nullable: true
          title: Last day
          description: Leave empty for no end date.
      required:
      - document
      - endTime
      - id
      - plate
      - plateNorm
      - reason
      - siteId
      - startTime
      - unitId
      - unitLabel
      - validFrom
      - validUntil
      - visitorName
      - weekdays
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
          maxLength: 1024
      required:
      - refreshToken
    Resident:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        phone:
          type: string
          readOnly: true
      required:
      - id
      - name
      - phone
    ShiftNote:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        text:
          type: string
          readOnly: true
          title: Note
        authorId:
          type: string
          format: uuid
          title: Written by
          readOnly: true
        authorName:
          type: string
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Written
        confirmations:
          type: array
          items:
            $ref: '#/components/schemas/ShiftNoteConfirmation'
      required:
      - authorId
      - authorName
      - confirmations
      - createdAt
      - id
      - siteId
      - text
    ShiftNoteConfirmation:
      type: object
      properties:
        userId:
          type: string
          format: uuid
          title: Read by
          readOnly: true
        userName:
          type: string
        confirmedAt:
          type: string
          format: date-time
          readOnly: true
          title: Read
      required:
      - confirmedAt
      - userId
      - userName
    SignInResult:
      type: object
      properties:
        token:
          type: string
          maxLength: 1024
        refreshToken:
          type: string
          maxLength: 1024
        profile:
          $ref: '#/components/schemas/StaffUser'
      required:
      - profile
      - refreshToken
      - token
    Site:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        timezone:
          type: string
          readOnly: true
          title: Time zone
        configured:
          type: boolean
          readOnly: true
          title: Setup finished
        createdAt:
          type: string
          format: date-time
          readOnly: true
          title: Created
      required:
      - configured
      - createdAt
      - id
      - name
      - timezone
    SiteSetup:
      type: object
      properties:
        units:
          type: integer
        parkingSpaces:
          type: integer
        doors:
          type: integer
        cameras:
          type: integer
        intercoms:
          type: integer
      required:
      - cameras
      - doors
      - intercoms
      - parkingSpaces
      - units
    StaffUser:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          nullable: true
        site:
          allOf:
          - $ref: '#/components/schemas/Site'
          nullable: true
        name:
          type: string
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        role:
          enum:
          - staff
          - admin
          type: string
          x-spec-enum-id: 6ad4eeb918f9b8a1
          readOnly: true
        active:
          type: boolean
        pushToken:
          type: string
          readOnly: true
      required:
      - active
      - email
      - id
      - name
      - pushToken
      - role
      - site
      - siteId
    TestRing:
      type: object
      properties:
        id:
          type: string
          format: uuid
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
    Unit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        label:
          type: string
          readOnly: true
          title: Unit
        contactName:
          type: string
        instructions:
          type: string
          readOnly: true
          title: Instructions for the desk
        residents:
          type: array
          items:
            $ref: '#/components/schemas/Resident'
      required:
      - contactName
      - id
      - instructions
      - label
      - residents
      - siteId
    Visit:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        siteId:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - walkin
          - invitation
          type: string
          x-spec-enum-id: 5165d316f0cb9ec7
          readOnly: true
        visitorName:
          type: string
          readOnly: true
          title: Visitor
        document:
          type: string
          readOnly: true
          title: ID document
        unitId:
          type: string
          format: uuid
          readOnly: true
        unitLabel:
          type: string
        reason:
          type: string
          readOnly: true
        passCode:
          type: string
          readOnly: true
        startAt:
          type: string
          format: date-time
          readOnly: true
          title: From
        endAt:
          type: string
          format: date-time
          readOnly: true
          title: Until
        state:
          enum:
          - expected
          - inside
          - left
          - cancelled
          type: string
          x-spec-enum-id: 33c689c6f163d591
          readOnly: true
        enteredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Entry time
        leftAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          title: Exit time
        needsParking:
          type: boolean
          readOnly: true
        plate:
          type: string
          readOnly: true
          title: Plate as typed
        plateNorm:
          type: string
          readOnly: true
          title: Licence plate
        parkingSpaceId:
          type: string
          format: uuid
          nullable: true
          readOnly: true
        parkingSpaceLabel:
          type: string
          nullable: true
        parkingIssue:
          enum:
          - none
          - no_space
          - time_mismatch
          - unconfirmed
          type: string
          x-spec-enum-id: 8ea1f60923c2bbe7
          readOnly: true
          title: Parking problem
        createdBy:
          type: string
          format: uuid
          nullable: true
        createdByName:
          type: string
          nullable: true
        registeredAt:
          type: string
          format: date-time
          readOnly: true
          title: Registered
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdBy
      - createdByName
      - document
      - endAt
      - enteredAt
      - id
      - kind
      - leftAt
      - needsParking
      - parkingIssue
      - parkingSpaceId
      - parkingSpaceLabel
      - passCode
      - plate
      - plateNorm
      - reason
      - registeredAt
      - siteId
      - startAt
      - state
      - unitId
      - unitLabel
      - updatedAt
      - visitorName
    VisitConflict:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        parkingIssue:
          enum:
          - no_space
          - time_mismatch
          - unconfirmed
          type: string
          x-spec-enum-id: 379da1865331cfc0
        denyListReasons:
          type: array
          items:
            type: string
      required:
      - code
      - detail
    VisitorSuggestionList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        next:
          type: string
          nullable: true
          description: Always null.
      required:
      - next
      - results
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
x-socket-messages:
  phoneToServer:
    call_answer:
      $ref: '#/components/schemas/CallAnswerRequest'
    call_candidate:
      $ref: '#/components/schemas/CallCandidateRequest'
    call_decline:
      $ref: '#/components/schemas/CallDeclineRequest'
    call_hangup:
      $ref: '#/components/schemas/CallHangupRequest'
  serverToPhone:
    acknowledgement:
      $ref: '#/components/schemas/Acknowledgement'
    call_ringing:
      $ref: '#/components/schemas/CallLog'
    call_answered:
      $ref: '#/components/schemas/CallLog'
    call_candidate:
      $ref: '#/components/schemas/CallCandidate'
    call_ended:
      $ref: '#/components/schemas/CallLog'
    test_ring:
      $ref: '#/components/schemas/TestRing'
  intercomToServer:
    ring:
      $ref: '#/components/schemas/IntercomRingRequest'
    candidate:
      $ref: '#/components/schemas/CallCandidateRequest'
    hangup:
      $ref: '#/components/schemas/CallHangupRequest'
  serverToIntercom:
    ready:
      $ref: '#/components/schemas/IntercomReady'
    ringing:
      $ref: '#/components/schemas/IntercomCall'
    answer:
      $ref: '#/components/schemas/CallAnswer'
    candidate:
      $ref: '#/components/schemas/CallCandidate'
    door_opened:
      $ref: '#/components/schemas/IntercomCall'
    ended:
      $ref: '#/components/schemas/IntercomCall'
    error:
      $ref: '#/components/schemas/ErrorBody'
...
