import type { CalendarMark } from '@tidelle/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row, Text } from '../common';
import { DayShape } from './DayShape';

const LEGEND_ORDER: CalendarMark[] = ['period', 'predicted', 'fertile', 'ovulation', 'late'];

/** Lists only the marks that occur in some month. */
export const CalendarLegend = memo(function CalendarLegend({
  marks,
}: {
  marks: Map<number, CalendarMark>;
}) {
  const { t } = useTranslation();
  const usedMarks = new Set<CalendarMark>(marks.values()).add('period');
  return (
    <Column gap="sm">
      <Row gap="md" justify="center" wrap>
        {LEGEND_ORDER.filter((mark) => usedMarks.has(mark)).map((mark) => (
          <Row key={mark} gap="xs">
            <DayShape mark={mark} size={13} />
            <Text variant="caption" weight={600} color="textMuted">
              {t(`calendar.legend.${mark}`)}
            </Text>
          </Row>
        ))}
      </Row>
      {usedMarks.has('fertile') && (
        <Text variant="caption" color="textMuted" align="center">
          {t('calendar.estimates')}
        </Text>
      )}
    </Column>
  );
});
