openapi: 3.1.0
info:
  title: Lanward desktop API
  version: '1'
  description: >-
    What the Lanward phone app asks of a desktop. desktop-api.md covers signing,
    pins, ordering and commands. Both sides ignore unknown fields.
servers:
  - url: https://{host}:{port}
    variables:
      host: { default: localhost }
      port: { default: '7443' }
security:
  - { DeviceKeyId: [], Timestamp: [], Signature: [] }

paths:
  /pair:
    post:
      operationId: pair
      summary: Register the phone's public key
      description: Signed with the key in the body.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PairRequest' }
      responses:
        '200':
          description: Paired.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PairReply' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '402': { $ref: '#/components/responses/LicenceInactive' }
    delete:
      operationId: unpair
      summary: Forget the phone
      responses:
        '200':
          description: Forgotten, whatever the state of the licence.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Envelope' }
        '401': { $ref: '#/components/responses/Unauthorized' }
  /fleet:
    get:
      operationId: getFleet
      summary: Read the nodes
      parameters:
        - name: since
          in: query
          description: The revision of the last applied reply from this path.
          schema: { type: integer }
        - name: epoch
          in: query
          description: The epoch of that reply.
          schema: { type: string }
      responses:
        '200':
          description: 'The changes after `since` with `partial: true`, or every node if the desktop cannot tell what changed.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FleetReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
  /fleet/{id}/checks:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getChecks
      summary: Read a node's latest checks
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChecksReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /fleet/mute:
    post:
      operationId: muteNodes
      summary: Mute or unmute nodes
      description: Needs the `incidents` permission. A mute stops alerts and calls, and leaves health as it is.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MuteCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /fleet/{id}/check:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: checkNode
      summary: Check a node now
      description: Needs no permission.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /fleet/{id}/reboot:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: rebootNode
      summary: Reboot a node
      description: Needs the `power` permission.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /fleet/{id}/power-cycle:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: powerCycleNode
      summary: Power cycle a node
      description: Needs the `power` permission.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /places:
    get:
      operationId: getPlaces
      summary: Read the places
      responses:
        '200':
          description: Every place.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacesReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
  /incidents:
    get:
      operationId: getIncidents
      summary: Read the incidents
      responses:
        '200':
          description: Every unresolved incident, and the 200 resolved most recently.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentsReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
  /incidents/{id}/timeline:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getTimeline
      summary: Read an incident's timeline
      responses:
        '200':
          description: Every entry.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimelineReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /incidents/acknowledge:
    post:
      operationId: acknowledgeIncidents
      summary: Acknowledge incidents and stop their calls
      description: Needs the `incidents` permission. Only open incidents change. The reply has the current row of each one named.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgeCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /incidents/{id}/notes:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: addNote
      summary: Add a note to an incident
      description: Needs the `incidents` permission.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NoteCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /messages:
    get:
      operationId: getMessages
      summary: Read a page of messages
      description: A cursor that the desktop has pruned answers 404.
      parameters:
        - name: after
          in: query
          description: A message id. Reads newer messages.
          schema: { type: string }
        - name: before
          in: query
          description: A message id. Reads older messages. Not allowed with `after`.
          schema: { type: string }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: The messages next to the cursor, or the latest without one. Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagesReply' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
  /attention:
    get:
      operationId: getAttention
      summary: Read what needs attention
      responses:
        '200':
          description: Pending approvals, and failing or over-limit packages and containers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AttentionReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
  /attention/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: decideApproval
      summary: Approve or deny an approval
      description: Needs the `approvals` permission. Answers 409 if it has expired or is already settled.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecisionCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /power:
    get:
      operationId: getPower
      summary: Read the plugs, outlets and UPS units
      responses:
        '200':
          description: Every power target.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PowerReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
  /power/{id}/on:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: switchOn
      summary: Switch a power target on
      description: Needs the `power` permission.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /power/{id}/off:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: switchOff
      summary: Switch a power target off
      description: Needs the `power` permission.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /power/{id}/cycle:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: cyclePower
      summary: Switch a power target off and on
      description: Needs the `power` permission. The phone sends no second command to restore power.
      requestBody: { $ref: '#/components/requestBodies/Command' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /ai:
    get:
      operationId: getAiMessages
      summary: Read the conversation
      responses:
        '200':
          description: The provider's name and every message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AiReply' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
    post:
      operationId: askQuestion
      summary: Ask the AI Administrator
      description: Needs the `ai` permission. The answer and any approval card arrive as frames, or by polling this path.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuestionCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /ai/{id}/decision:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: decideAiStep
      summary: Approve or reject a risky step
      description: Needs the `ai` permission. Answers 409 if it is already settled.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecisionCommand' }
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /commands/{id}:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    get:
      operationId: getCommandReply
      summary: Read the stored reply of a command
      description: Answers 404 `unknownCommand` if the command never arrived. Works with a lapsed licence.
      responses:
        '200': { $ref: '#/components/responses/CommandRan' }
        '202': { description: The command is still running. }
        4XX: { $ref: '#/components/responses/CommandRefused' }
  /live:
    get:
      operationId: openLiveFeed
      summary: Upgrade to a WebSocket
      responses:
        '101':
          description: The desktop sends a text frame for each change, and one without lists every 10 s. The phone sends none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Frame' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }

components:
  securitySchemes:
    DeviceKeyId: { type: apiKey, in: header, name: X-Device-Key-Id }
    Timestamp: { type: apiKey, in: header, name: X-Timestamp }
    Signature: { type: apiKey, in: header, name: X-Signature }

  parameters:
    Id:
      name: id
      in: path
      required: true
      description: Percent-encoded, leaving only unreserved characters.
      schema: { type: string }

  requestBodies:
    Command:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Command' }

  responses:
    CommandRan:
      description: The command ran. The reply has the rows that it affected.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Frame' }
    CommandRefused:
      description: The command did not run. desktop-api.md gives the status of each code.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum:
                  [
                    badRequest,
                    badSignature,
                    clockSkew,
                    unknownDevice,
                    licenceInactive,
                    forbidden,
                    notFound,
                    unknownCommand,
                    conflict,
                  ]
    BadRequest:
      description: The body or query is invalid.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum: [badRequest]
    Unauthorized:
      description: The signature, timestamp, device or pairing code was refused.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum: [badSignature, clockSkew, unknownDevice, codeNotAccepted]
    LicenceInactive:
      description: The desktop's licence has lapsed.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum: [licenceInactive]
    Forbidden:
      description: The desktop does not permit this.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum: [forbidden]
    NotFound:
      description: There is no such path or id.
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                enum: [notFound]

  schemas:
    Time: { type: string, format: date-time }
    NullableTime: { type: [string, 'null'], format: date-time }
    Health: { enum: [ok, warning, down, unknown] }

    Envelope:
      type: object
      required: [licenceActive, permissions, revision, epoch]
      properties:
        licenceActive:
          type: boolean
          description: When false, reads and frames have no lists.
        permissions:
          type: array
          items: { type: string }
          description: The app knows `incidents`, `power`, `approvals`, `ai` and `shell`.
        revision:
          type: integer
          description: Rises with every change.
        epoch:
          type: string
          description: Changes when revisions start over.
        partial:
          type: boolean
          description: When true, lists are merged by id instead of replaced.
        removed:
          type: object
          description: The ids to delete, by list name.
          additionalProperties: { type: array, items: { type: string } }
        nodes:
          type: array
          items: { $ref: '#/components/schemas/Node' }
        places:
          type: array
          items: { $ref: '#/components/schemas/Place' }
        incidents:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
        messages:
          type: array
          items: { $ref: '#/components/schemas/AlertMessage' }
        attention:
          type: array
          items: { $ref: '#/components/schemas/AttentionItem' }
        power:
          type: array
          items: { $ref: '#/components/schemas/PowerTarget' }
        aiMessages:
          type: array
          items: { $ref: '#/components/schemas/AiMessage' }
        checks:
          type: array
          items: { $ref: '#/components/schemas/Check' }
        timeline:
          type: array
          items: { $ref: '#/components/schemas/TimelineEntry' }
        checkedAt:
          $ref: '#/components/schemas/Time'
          description: When the last round of checks ended. Sent by `/fleet`.
        more:
          type: boolean
          description: Other messages lie beyond this page, in the direction read.
        provider:
          type: string
          description: The name of the desktop's AI provider.
        host: { $ref: '#/components/schemas/Host' }
    LapsedLicence:
      type: object
      properties:
        licenceActive: { const: false }
    Frame:
      description: A live frame or a command's reply. Its lists are partial.
      $ref: '#/components/schemas/Envelope'
      properties:
        partial: { const: true }
    FleetReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [nodes]
        - $ref: '#/components/schemas/LapsedLicence'
    ChecksReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [checks]
        - $ref: '#/components/schemas/LapsedLicence'
    PlacesReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [places]
        - $ref: '#/components/schemas/LapsedLicence'
    IncidentsReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [incidents]
        - $ref: '#/components/schemas/LapsedLicence'
    TimelineReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [timeline]
        - $ref: '#/components/schemas/LapsedLicence'
    MessagesReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [messages]
        - $ref: '#/components/schemas/LapsedLicence'
    AttentionReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [attention]
        - $ref: '#/components/schemas/LapsedLicence'
    PowerReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [power]
        - $ref: '#/components/schemas/LapsedLicence'
    AiReply:
      $ref: '#/components/schemas/Envelope'
      oneOf:
        - required: [provider, aiMessages]
        - $ref: '#/components/schemas/LapsedLicence'
    PairReply:
      $ref: '#/components/schemas/Envelope'
      required: [host]

    PairRequest:
      type: object
      required: [code, publicKey, deviceName]
      properties:
        code: { type: string, pattern: '^[0-9]{8}$' }
        publicKey:
          type: string
          description: Base64 of the raw 32-byte Ed25519 public key.
        deviceName: { type: string }
    Command:
      type: object
      required: [commandId, notAfter]
      properties:
        commandId:
          type: string
          description: Random. The desktop runs each id once.
        notAfter:
          $ref: '#/components/schemas/Time'
          description: 60 s after the user confirmed.
    AcknowledgeCommand:
      $ref: '#/components/schemas/Command'
      type: object
      required: [incidentIds]
      properties:
        incidentIds: { type: array, items: { type: string } }
    NoteCommand:
      $ref: '#/components/schemas/Command'
      type: object
      required: [text]
      properties:
        text: { type: string }
    MuteCommand:
      $ref: '#/components/schemas/Command'
      type: object
      required: [nodeIds, until]
      properties:
        nodeIds: { type: array, items: { type: string } }
        until:
          $ref: '#/components/schemas/NullableTime'
          description: Null ends the mute.
    DecisionCommand:
      $ref: '#/components/schemas/Command'
      type: object
      required: [approve]
      properties:
        approve: { type: boolean }
    QuestionCommand:
      $ref: '#/components/schemas/Command'
      type: object
      required: [question, provider]
      properties:
        question: { type: string }
        provider:
          type: string
          description: The provider that the user consented to. Any but the current one answers 409.

    Host:
      type: object
      required: [id, name, lanUrl, meshUrl, certPinSha256]
      properties:
        id: { type: string }
        name: { type: string }
        lanUrl: { type: string, pattern: '^https://[^/]+:[0-9]+$' }
        meshUrl: { type: [string, 'null'], pattern: '^https://[^/]+:[0-9]+$' }
        certPinSha256: { type: string, pattern: '^[A-Za-z0-9+/]{43}=$' }
    Node:
      type: object
      required:
        [
          id,
          hostId,
          placeId,
          kind,
          name,
          health,
          reachability,
          lanAddress,
          meshAddress,
          supportsReboot,
          supportsPowerCycle,
          updatedAt,
        ]
      properties:
        id: { type: string }
        hostId: { type: string }
        placeId: { type: [string, 'null'] }
        kind: { enum: [mac, server, service, device] }
        name: { type: string }
        health: { $ref: '#/components/schemas/Health' }
        reachability:
          enum: [up, down, monitorStopped, viaMesh]
          description: >-
            `down` follows two failed checks in a row. `viaMesh` means that only the
            mesh address answers. `monitorStopped` counts as unknown, whatever `health` is.
        lanAddress: { type: string }
        meshAddress: { type: [string, 'null'] }
        supportsReboot: { type: boolean }
        supportsPowerCycle: { type: boolean }
        updatedAt: { $ref: '#/components/schemas/Time' }
        parentId:
          type: [string, 'null']
          description: The node that this one is reached through.
        probePorts: { type: array, items: { type: integer } }
        sshPort: { type: [integer, 'null'] }
        mutedUntil: { $ref: '#/components/schemas/NullableTime' }
        isDesktop: { type: boolean }
    Place:
      type: object
      required:
        [id, name, kind, worstHealth, attentionCount, wifiNames, subnets]
      properties:
        id: { type: string }
        name: { type: string }
        kind: { enum: [site, client] }
        worstHealth: { $ref: '#/components/schemas/Health' }
        attentionCount: { type: integer }
        wifiNames: { type: array, items: { type: string } }
        subnets:
          type: array
          items: { type: string, description: CIDR notation. }
    Incident:
      type: object
      required:
        [id, nodeId, title, severity, state, escalating, openedAt, ackAt, ackBy]
      properties:
        id: { type: string }
        nodeId: { type: string }
        title: { type: string }
        severity: { enum: [critical, warning, info] }
        state: { enum: [open, acknowledged, resolved] }
        escalating: { type: boolean }
        openedAt: { $ref: '#/components/schemas/Time' }
        ackAt: { $ref: '#/components/schemas/NullableTime' }
        ackBy: { type: [string, 'null'] }
        resolvedAt: { $ref: '#/components/schemas/NullableTime' }
    AlertMessage:
      type: object
      required: [id, incidentId, kind, text, sentAt]
      properties:
        id: { type: string }
        incidentId: { type: [string, 'null'] }
        kind: { enum: [alert, allClear] }
        text: { type: string }
        sentAt: { $ref: '#/components/schemas/Time' }
    AttentionItem:
      type: object
      required: [id, kind, label, reason, cpuPct, memMb]
      properties:
        id: { type: string }
        kind: { enum: [approval, package, container] }
        label: { type: string }
        reason: { enum: [failing, highCpu, highMemory, pending] }
        cpuPct: { type: [number, 'null'] }
        memMb: { type: [number, 'null'] }
        nodeId: { type: [string, 'null'] }
        detail:
          type: [string, 'null']
          description: The exact action that an approval allows.
        expiresAt: { $ref: '#/components/schemas/NullableTime' }
    PowerTarget:
      type: object
      required: [id, kind, name, state, batteryPct, runtimeMin, protectsNodeIds]
      properties:
        id: { type: string }
        kind: { enum: [plug, outlet, ups] }
        name: { type: string }
        state: { enum: ['on', 'off', unknown] }
        batteryPct: { type: [integer, 'null'] }
        runtimeMin: { type: [integer, 'null'] }
        protectsNodeIds: { type: array, items: { type: string } }
        placeId: { type: [string, 'null'] }
        controllerNodeId: { type: [string, 'null'] }
        actions:
          type: array
          items: { enum: ['on', 'off', cycle] }
          description: When absent, none for a UPS and all three otherwise.
        onBatterySince: { $ref: '#/components/schemas/NullableTime' }
        readAt: { $ref: '#/components/schemas/NullableTime' }
    AiMessage:
      type: object
      required: [id, role, markdown, approvalState, at]
      properties:
        id: { type: string }
        role: { enum: [user, assistant, approval] }
        markdown:
          type: string
          description: The whole text so far, never an increment.
        approvalState: { enum: [pending, approved, rejected, null] }
        at: { $ref: '#/components/schemas/Time' }
        growing:
          type: boolean
          description: More text will follow.
    Check:
      type: object
      required: [at, ok, latencyMs, route]
      properties:
        at: { $ref: '#/components/schemas/Time' }
        ok: { type: boolean }
        latencyMs: { type: [number, 'null'] }
        route: { enum: [lan, mesh] }
    TimelineEntry:
      type: object
      required: [at, kind, text, by]
      properties:
        at: { $ref: '#/components/schemas/Time' }
        kind: { enum: [opened, escalated, acknowledged, note, resolved] }
        text: { type: string }
        by: { type: [string, 'null'] }
