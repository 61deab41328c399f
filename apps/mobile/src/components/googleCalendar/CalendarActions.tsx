import type { CalendarStatus } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useDisconnectCalendar } from '../../hooks/googleCalendar/useCalendarConnection';
import { useDialog } from '../../hooks/useDialog';
import { Button } from '../common';
import { ConnectCalendarButton } from './ConnectCalendarButton';

export function CalendarActions({ status }: { status: CalendarStatus }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const disconnection = useDisconnectCalendar();

  async function confirmDisconnection() {
    const isConfirmed = await requestConfirmation({
      title: t('googleCalendar.disconnect.title'),
      message: t('googleCalendar.disconnect.message'),
      confirmLabel: t('googleCalendar.disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate();
  }

  switch (status) {
    case 'unavailable':
      return null;
    case 'not_connected':
      return <ConnectCalendarButton label={t('googleCalendar.connect')} />;
    case 'connected':
      return (
        <Button
          variant="secondary"
          label={t('googleCalendar.disconnect.action')}
          loading={disconnection.isPending}
          onPress={() => void confirmDisconnection()}
        />
      );
    case 'disconnected':
      return (
        <>
          <ConnectCalendarButton label={t('googleCalendar.reconnect')} />
          <Button
            variant="text"
            label={t('googleCalendar.disconnect.remove')}
            loading={disconnection.isPending}
            onPress={disconnection.mutate}
          />
        </>
      );
  }
}
