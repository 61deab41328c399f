import type { AgendaEvent } from '@tidelle/api-client';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PHASE_COLORS, RADIUS, SPACING } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { Column, Row, Text } from '../common';

function formatEventTimes({ startTime, endTime }: AgendaEvent, t: TFunction): string {
  if (startTime === null) {
    return endTime === null
      ? t('googleCalendar.events.allDay')
      : t('googleCalendar.events.until', { time: formatTime(endTime) });
  }
  const start = formatTime(startTime);
  if (endTime === null) return t('googleCalendar.events.from', { time: start });
  return endTime === startTime ? start : t('common.range', { start, end: formatTime(endTime) });
}

export function EventRow({ event }: { event: AgendaEvent }) {
  const { t } = useTranslation();
  return (
    <Row accessible gap="md" align="stretch">
      <View style={styles.marker} />
      <Column flex={1}>
        <Text weight={600} color={event.title ? 'text' : 'textMuted'}>
          {event.title || t('googleCalendar.events.untitled')}
        </Text>
        <Text variant="caption" color="textMuted">
          {formatEventTimes(event, t)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: PHASE_COLORS.follicular,
  },
});
