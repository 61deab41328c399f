import { normalizeKeyword } from '../vocabulary';

/** When several headings match a column, the earliest in its list wins: "Date" before "Day". */
const COLUMN_HEADINGS = {
  date: ['date', 'dates', 'entry date', 'log date', 'period date', 'period dates', 'day'],
  start: [
    'period start',
    'period start date',
    'period started',
    'start of period',
    'first day of period',
    'start date',
    'date started',
    'start',
    'started',
    'first day',
    'cycle start',
    'cycle start date',
  ],
  end: [
    'period end',
    'period end date',
    'period ended',
    'end of period',
    'last day of period',
    'end date',
    'date ended',
    'end',
    'ended',
    'last day',
  ],
  length: ['period length', 'period days', 'number of days', 'days', 'duration', 'length'],
  flow: [
    'flow',
    'flow level',
    'flow intensity',
    'period flow',
    'menstrual flow',
    'bleeding',
    'intensity',
  ],
  period: ['period', 'on period', 'period day', 'menstruation'],
  spotting: ['spotting'],
  symptoms: ['symptoms', 'symptom'],
  mood: ['mood', 'moods', 'feelings', 'feeling'],
  note: ['notes', 'note', 'comments', 'comment', 'remarks'],
  dripBleeding: ['bleeding.value'],
};

type ColumnName = keyof typeof COLUMN_HEADINGS;
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

const COLUMN_KEYWORDS = Object.entries(COLUMN_HEADINGS).map(
  ([name, headings]) => [name as ColumnName, headings.map(normalizeKeyword)] as const,
);

/** Returns the index of each known column. A remark in parentheses is ignored: "Length (days)". */
export function findColumns(headings: readonly string[]): ColumnIndexes {
  const headingKeywords = headings.map((heading) => normalizeKeyword(heading.replace(/\(.*/s, '')));
  const columns: ColumnIndexes = {};
  for (const [name, keywords] of COLUMN_KEYWORDS) {
    const match = keywords.find((keyword) => headingKeywords.includes(keyword));
    if (match !== undefined) columns[name] = headingKeywords.indexOf(match);
  }
  return columns;
}
