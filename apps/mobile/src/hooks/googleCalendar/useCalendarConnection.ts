import { useMutation } from '@tanstack/react-query';
import { disconnectCalendar } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { playHaptic } from '../../services/feedback/haptics';
import { showToast } from '../../services/feedback/toast';
import { authorizeCalendar } from '../../services/googleCalendar/authorizeCalendar';
import { resetCalendarOverview } from './useCalendarOverview';

export function useConnectCalendar() {
  const runtime = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: () => authorizeCalendar(runtime.api, runtime.authBrowser),
    async onSuccess(result) {
      if (result !== 'connected') return;
      playHaptic('success');
      await resetCalendarOverview(runtime, 'connected');
    },
  });
}

export function useDisconnectCalendar() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return useMutation({
    mutationFn: () => disconnectCalendar({ client: runtime.api }),
    async onSuccess() {
      await resetCalendarOverview(runtime, 'not_connected');
      showToast({ message: t('googleCalendar.disconnect.done') });
    },
  });
}
