import { useTranslation } from 'react-i18next';

import { QueryView, Screen, ScreenHeader } from '../../components/common';
import { CalendarActions } from '../../components/googleCalendar/CalendarActions';
import { CalendarStatusView } from '../../components/googleCalendar/CalendarStatusView';
import { useCalendarOverview } from '../../hooks/googleCalendar/useCalendarOverview';

export function GoogleCalendarScreen() {
  const { t } = useTranslation();
  const { status, error, refetch } = useCalendarOverview();
  return (
    <Screen
      header={<ScreenHeader title={t('googleCalendar.title')} />}
      footer={status && <CalendarActions status={status} />}
      onRefresh={refetch}
    >
      <QueryView query={{ data: status, error, refetch }} skeletonHeights={[300, 190]}>
        {(loadedStatus) => <CalendarStatusView status={loadedStatus} />}
      </QueryView>
    </Screen>
  );
}
