import { listPeriodDates, parseLines } from '../../../test/imports';

describe('periods from days', () => {
  it('bridges two unlogged days', () => {
    const result = parseLines(
      'Date,Flow',
      '2026-11-01,light',
      '2026-11-02,heavy',
      '2026-11-05,light',
    );

    expect(listPeriodDates(result)).toEqual([['2026-11-01', '2026-11-05']]);
  });

  it('starts a new period after three unlogged days', () => {
    expect(parseLines('Date,Flow', '2026-11-01,light', '2026-11-05,light').cycles).toHaveLength(2);
  });

  it('starts a new period at a start marker after an unlogged day', () => {
    const result = parseLines('Date,Period', '2026-11-01,light', '2026-11-03,start');

    expect(result.cycles).toHaveLength(2);
  });

  it('does not start a period with spotting', () => {
    const result = parseLines('Date,Flow', '2026-10-31,spotting', '2026-11-01,light');

    expect(listPeriodDates(result)).toEqual([['2026-11-01', '2026-11-01']]);
  });

  it('leaves a period open when its last bleeding day is yesterday', () => {
    const result = parseLines('Date,Flow', '2026-11-08,light', '2026-11-09,heavy');

    expect(listPeriodDates(result)).toEqual([['2026-11-08', null]]);
  });

  it('keeps a day with an unknown level in the period without a flow', () => {
    expect(parseLines('Date,Flow', '2026-11-01,light', '2026-11-02,lots')).toMatchObject({
      cycles: [{ endDate: '2026-11-02' }],
      dayEntries: [{ date: '2026-11-01' }],
      skippedRows: [{ reason: 'unknown_flow', value: 'lots' }],
    });
  });
});

describe('explicit periods', () => {
  it('skips a future start', () => {
    expect(parseLines('Start,End', '2026-12-01,2026-12-05')).toMatchObject({
      cycles: [],
      skippedRows: [{ reason: 'future_date', date: '2026-12-01' }],
    });
  });

  it('omits a future end', () => {
    expect(parseLines('Start,End', '2026-11-09,2026-11-13').cycles[0]?.endDate).toBeNull();
  });

  it.each(['2026-09-01', '2026-10-01', 'unsure'])(
    'keeps only the start when the end is %s',
    (end) => {
      expect(parseLines('Start,End', `2026-09-03,${end}`)).toMatchObject({
        cycles: [{ startDate: '2026-09-03', endDate: null }],
        skippedRows: [{ reason: 'invalid_end' }],
      });
    },
  );

  it('skips the later of two overlapping periods', () => {
    expect(parseLines('Start,End', '2026-09-05,2026-09-09', '2026-09-03,2026-09-07')).toMatchObject(
      {
        cycles: [{ startDate: '2026-09-03' }],
        skippedRows: [{ reason: 'overlapping_period', date: '2026-09-05' }],
      },
    );
  });
});

describe('day entries', () => {
  it('skips a future entry', () => {
    expect(parseLines('Date,Note', '2026-11-11,dentist')).toMatchObject({
      dayEntries: [],
      skippedRows: [{ reason: 'future_date' }],
    });
  });

  it('keeps the heaviest flow of a repeated date', () => {
    const result = parseLines('Date,Flow', '2026-11-01,heavy', '2026-11-01,light');

    expect(result.dayEntries).toMatchObject([{ flow: 'heavy' }]);
  });

  it('keeps an unknown symptom as a custom symptom', () => {
    const result = parseLines('Date,Symptoms', '2026-11-01,"Backache; Cold feet"');

    expect(result.dayEntries[0]?.symptoms).toEqual(['back_pain', 'custom:Cold feet']);
  });

  it('reports every mood that it does not store', () => {
    expect(parseLines('Date,Mood', '2026-11-01,"bored, sad, angry"')).toMatchObject({
      dayEntries: [{ mood: 'sad' }],
      skippedRows: [
        { reason: 'unknown_mood', value: 'bored' },
        { reason: 'extra_mood', value: 'angry' },
      ],
    });
  });

  it('stores mood swings as a symptom', () => {
    const result = parseLines('Date,Mood', '2026-11-01,mood swings');

    expect(result.dayEntries).toMatchObject([{ mood: null, symptoms: ['mood_swings'] }]);
  });

  it('truncates a note to 500 code points', () => {
    expect(parseLines('Date,Note', `2026-11-01,a${'🌙'.repeat(500)}`)).toMatchObject({
      dayEntries: [{ note: `a${'🌙'.repeat(499)}` }],
      skippedRows: [{ reason: 'truncated_note' }],
    });
  });

  it('truncates a custom symptom to 40 code points', () => {
    expect(parseLines('Date,Symptoms', `2026-11-01,${'a'.repeat(41)}`)).toMatchObject({
      dayEntries: [{ symptoms: [`custom:${'a'.repeat(40)}`] }],
      skippedRows: [{ reason: 'truncated_symptom' }],
    });
  });

  it('keeps at most 100 symptoms', () => {
    const symptoms = Array.from({ length: 101 }, (_value, index) => `tag ${index}`).join(';');

    const result = parseLines('Date,Symptoms', `2026-11-01,${symptoms}`);

    expect(result.dayEntries[0]?.symptoms).toHaveLength(100);
  });
});
