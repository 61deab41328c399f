import type { CalendarStatus } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { ListGroup, ListRow, StateView, type IconName } from '../common';

const STATUS_ILLUSTRATIONS: Record<CalendarStatus, { icon: IconName; tone: Tone }> = {
  unavailable: { icon: 'calendar-clear', tone: 'primary' },
  not_connected: { icon: 'calendar', tone: 'follicular' },
  connected: { icon: 'checkmark-circle', tone: 'fertile' },
  disconnected: { icon: 'unlink', tone: 'warning' },
};

const PRIVACY_POINTS = [
  { name: 'readOnly', icon: 'eye', tone: 'follicular' },
  { name: 'minimal', icon: 'time', tone: 'fertile' },
  { name: 'oneWay', icon: 'lock-closed', tone: 'primary' },
] as const;

export function CalendarStatusView({ status }: { status: CalendarStatus }) {
  const { t } = useTranslation();
  return (
    <>
      <StateView
        {...STATUS_ILLUSTRATIONS[status]}
        title={t(`googleCalendar.status.${status}.title`)}
        message={t(`googleCalendar.status.${status}.message`)}
      />
      {status !== 'unavailable' && (
        <ListGroup>
          {PRIVACY_POINTS.map(({ name, ...iconProps }) => (
            <ListRow
              key={name}
              {...iconProps}
              label={t(`googleCalendar.privacy.${name}.title`)}
              description={t(`googleCalendar.privacy.${name}.body`)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
