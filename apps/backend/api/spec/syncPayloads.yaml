components:
  schemas:
    ProfilePayload:
      type: object
      description: The record id is "profile".
      required:
        [
          timeZone,
          typicalCycleLength,
          pausedSince,
          pauseReason,
          pastPauses,
          disclaimerVersion,
          disclaimerAcceptedAt,
          weekStart,
          hideFertileDays,
          lateNoticeEnabled,
          periodReminderDays,
          notificationDetailsEnabled,
        ]
      properties:
        timeZone: { type: string, minLength: 1, maxLength: 64 }
        typicalCycleLength: { type: integer, nullable: true, minimum: 18, maximum: 90 }
        pausedSince: { nullable: true, allOf: [$ref: '#/components/schemas/LocalDate'] }
        pauseReason:
          type: string
          nullable: true
          enum: [pregnancy, breastfeeding, contraception, other, null]
        pastPauses:
          { type: array, maxItems: 500, items: { $ref: '#/components/schemas/DateRange' } }
        disclaimerVersion: { type: integer, minimum: 0, maximum: 10000 }
        disclaimerAcceptedAt: { type: string, format: date-time, nullable: true }
        weekStart:
          { type: integer, nullable: true, minimum: 0, maximum: 6, description: 0 is Sunday. }
        hideFertileDays: { type: boolean }
        lateNoticeEnabled: { type: boolean }
        periodReminderDays: { type: integer, nullable: true, minimum: 1, maximum: 5 }
        notificationDetailsEnabled: { type: boolean }
    DateRange:
      type: object
      description: Both dates are inclusive.
      required: [startDate, endDate]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { $ref: '#/components/schemas/LocalDate' }
    CyclePayload:
      type: object
      description: The record id is startDate.
      required: [startDate, endDate, excluded, lengthConfirmed, loggedOn]
      properties:
        startDate: { $ref: '#/components/schemas/LocalDate' }
        endDate: { nullable: true, allOf: [$ref: '#/components/schemas/LocalDate'] }
        excluded: { type: boolean }
        lengthConfirmed:
          {
            type: boolean,
            description: The user confirmed that no period is missing from this cycle.,
          }
        loggedOn: { $ref: '#/components/schemas/LocalDate' }
    DayEntryPayload:
      type: object
      description: The record id is date.
      required: [date, flow, mood, symptoms, note]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        flow: { type: string, nullable: true, enum: [none, spotting, light, medium, heavy, null] }
        mood:
          type: string
          nullable: true
          enum: [happy, calm, energetic, sensitive, tired, anxious, irritable, sad, null]
        symptoms:
          { type: array, maxItems: 100, items: { type: string, minLength: 1, maxLength: 47 } }
        note: { type: string, nullable: true, maxLength: 500 }
    HabitPayload:
      type: object
      description: The record id is id.
      required: [id, name, emoji, color, reminderTime, createdAt, schedules]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 60 }
        emoji: { type: string, minLength: 1, maxLength: 16 }
        color: { type: string, x-binding: hexcolor }
        reminderTime: { type: string, nullable: true, minLength: 5, x-binding: 'datetime=15:04' }
        createdAt: { type: string, format: date-time }
        schedules:
          {
            type: array,
            minItems: 1,
            maxItems: 1000,
            items: { $ref: '#/components/schemas/HabitSchedulePayload' },
          }
    HabitSchedulePayload:
      type: object
      required: [effectiveFrom, weekdays, phases, steps, archived]
      properties:
        effectiveFrom: { $ref: '#/components/schemas/LocalDate' }
        weekdays:
          {
            type: array,
            minItems: 1,
            maxItems: 7,
            items: { type: integer, minimum: 0, maximum: 6 },
          }
        phases:
          type: array
          maxItems: 6
          items: { type: string, enum: [menstruation, follicular, fertile, ovulation, luteal, pms] }
        steps:
          { type: array, maxItems: 10, items: { $ref: '#/components/schemas/HabitStepPayload' } }
        archived: { type: boolean }
    HabitStepPayload:
      type: object
      required: [id, title]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 60 }
    HabitCheckPayload:
      type: object
      description: The record id is "habitId:stepId:date".
      required: [habitId, stepId, date, done]
      properties:
        habitId: { type: string, format: uuid }
        stepId:
          {
            type: string,
            description: 'A step id, "habit" or "skip".',
            x-binding: uuid|eq=habit|eq=skip,
          }
        date: { $ref: '#/components/schemas/LocalDate' }
        done: { type: boolean }
    AchievementPayload:
      type: object
      description: The record id is code.
      required: [code, earnedAt]
      properties:
        code: { type: string, enum: [first_log, streak_7, streak_30, cycles_3, checks_100] }
        earnedAt: { type: string, format: date-time }
