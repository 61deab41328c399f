import type { AgendaEvent } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { Banner, Button, Card, Column, Skeleton } from '../common';
import { EventRow } from './EventRow';

interface EventListProps {
  /** `null` when the day's events are unknown. */
  events: AgendaEvent[] | null;
  isFetching: boolean;
  /** `null` without `events` means that the server responded but Google did not. */
  error: Error | null;
  onRetry: () => void;
}

export function EventList({ events, isFetching, error, onRetry }: EventListProps) {
  const { t } = useTranslation();
  if (events === null) {
    return isFetching ? (
      <Skeleton heights={[128]} />
    ) : (
      <Banner
        icon="cloud-offline"
        title={t('googleCalendar.events.failureTitle')}
        message={error ? getErrorMessage(error) : t('errors.api.google_unreachable')}
      >
        <Button compact grow variant="secondary" label={t('common.retry')} onPress={onRetry} />
      </Banner>
    );
  }
  if (events.length === 0) {
    return (
      <Banner
        icon="sunny"
        tone="follicular"
        title={t('googleCalendar.events.emptyTitle')}
        message={t('googleCalendar.events.emptyMessage')}
      />
    );
  }
  return (
    <Card>
      <Column gap="lg">
        {events.map((event, index) => (
          <EventRow key={index} event={event} />
        ))}
      </Column>
    </Card>
  );
}
