import { SaxesParser } from 'saxes';

import { MIN_CYCLE_LENGTH } from '../../cycles';
import { addDays, countDaysBetween, isLocalDate } from '../../dates/localDate';
import type { HistoryBuilder } from '../history/HistoryBuilder';
import { findFlow, formatIdentifier, indicatesPresence } from '../vocabulary';

export const CATEGORY_PREFIX = 'HKCategoryTypeIdentifier';

// iOS 18 renamed the values from MenstrualFlow to VaginalBleeding.
const FLOW_VALUE_PREFIX = /^\s*HKCategoryValue(MenstrualFlow|VaginalBleeding)/i;
// AppetiteChanges has NoChange where the other symptoms have NotPresent.
const ABSENT_VALUE_SUFFIX = /(NotPresent|NoChange)$/;

const IMPORTED_CATEGORIES = new Set([
  'MenstrualFlow',
  'IntermenstrualBleeding',
  'AbdominalCramps',
  'Acne',
  'AppetiteChanges',
  'Bloating',
  'BreastPain',
  'Chills',
  'Constipation',
  'Diarrhea',
  'Dizziness',
  'DrySkin',
  'Fatigue',
  'HairLoss',
  'Headache',
  'HotFlashes',
  'LowerBackPain',
  'MemoryLapse',
  'MoodChanges',
  'Nausea',
  'NightSweats',
  'PelvicPain',
  'SleepChanges',
  'VaginalDryness',
  'Vomiting',
]);

export function isImportedCategory(category: string): boolean {
  return IMPORTED_CATEGORIES.has(category);
}

function parseRecord(xml: string) {
  const record = { startDate: '', endDate: '', value: '', isPeriodStart: false };
  const parser = new SaxesParser({ fragment: true, position: false, xmlns: false });
  // iOS 16 writes U+000B, which XML forbids. The parser continues when it has an error handler.
  parser.on('error', () => undefined);
  parser.on(
    'opentag',
    ({ name, attributes: { key, startDate = '', endDate = '', value = '' } }) => {
      if (name === 'Record') {
        record.startDate = startDate.slice(0, 10);
        record.endDate = endDate.slice(0, 10);
        record.value = value;
      } else if (key === 'HKMenstrualCycleStart') {
        record.isPeriodStart = indicatesPresence(value);
      }
    },
  );
  parser.write(xml);
  return record;
}

function addFlowRecord(history: HistoryBuilder, record: ReturnType<typeof parseRecord>): void {
  const { startDate, endDate, isPeriodStart } = record;
  const flow = findFlow(record.value.replace(FLOW_VALUE_PREFIX, ''));
  const isPeriodDay = flow !== 'none';
  history.addObservation(startDate, { flow, isPeriodDay, isPeriodStart });

  // One record can cover a whole period, whereas a record of one day can end at the next midnight.
  const lastDayIndex = countDaysBetween(startDate, endDate);
  if (lastDayIndex <= 1 || lastDayIndex >= MIN_CYCLE_LENGTH) return;
  for (let dayIndex = 1; dayIndex <= lastDayIndex; dayIndex++) {
    history.addObservation(addDays(startDate, dayIndex), { isPeriodDay });
  }
}

/** `xml` starts with a `Record` element whose type is `CATEGORY_PREFIX` and `category`. */
export function addHealthRecord(history: HistoryBuilder, category: string, xml: string): void {
  const record = parseRecord(xml);
  const { startDate, value } = record;
  if (!isLocalDate(startDate)) {
    history.skippedRows.push({ reason: 'invalid_date', value: startDate });
  } else if (category === 'MenstrualFlow') {
    addFlowRecord(history, record);
  } else if (category === 'IntermenstrualBleeding') {
    history.addObservation(startDate, { flow: 'spotting' });
  } else if (!ABSENT_VALUE_SUFFIX.test(value)) {
    history.addObservation(startDate, { symptoms: [formatIdentifier(category)] });
  }
}
