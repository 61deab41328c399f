import { useTranslation } from 'react-i18next';

import { useCalendarOverview } from '../../hooks/googleCalendar/useCalendarOverview';
import { formatElapsedTime } from '../../i18n/formatters';
import { Banner, Column, SectionHeader } from '../common';
import { ConnectCalendarButton } from './ConnectCalendarButton';
import { EventList } from './EventList';

export function TodayEvents() {
  const { t } = useTranslation();
  const { status, events, ageMs, isStale, error, isFetching, refetch } = useCalendarOverview();
  if (status !== 'connected' && status !== 'disconnected') return null;

  const detail =
    events && isStale
      ? t('googleCalendar.events.updated', { elapsedTime: formatElapsedTime(ageMs) })
      : t('googleCalendar.title');
  return (
    <Column gap="md" testID="today-events">
      <SectionHeader title={t('googleCalendar.events.title')} detail={detail} />
      {status === 'connected' ? (
        <EventList
          events={events}
          isFetching={isFetching}
          error={error}
          onRetry={() => void refetch()}
        />
      ) : (
        <Banner
          icon="unlink"
          tone="warning"
          title={t('googleCalendar.status.disconnected.title')}
          message={t('googleCalendar.status.disconnected.message')}
        >
          <Column flex={1}>
            <ConnectCalendarButton compact label={t('googleCalendar.reconnect')} />
          </Column>
        </Banner>
      )}
    </Column>
  );
}
