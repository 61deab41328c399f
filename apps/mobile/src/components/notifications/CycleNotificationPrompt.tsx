import { useTranslation } from 'react-i18next';

import type { LocalValue } from '../../database/localValues';
import { useLocalValue, useSaveLocalValue } from '../../hooks/useLocalQuery';
import { useProfile } from '../../hooks/useProfile';
import { Button } from '../common';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';

const IS_PROMPT_DISMISSED: LocalValue<boolean> = {
  key: 'isCycleNotificationPromptDismissed',
  defaultValue: false,
};

export function CycleNotificationPrompt() {
  const { t } = useTranslation();
  const { lateNoticeEnabled, periodReminderDays } = useProfile();
  const { data: isDismissed = true } = useLocalValue(IS_PROMPT_DISMISSED);
  const saveDismissal = useSaveLocalValue(IS_PROMPT_DISMISSED);
  if (isDismissed || (!lateNoticeEnabled && periodReminderDays === null)) return null;

  return (
    <NotificationPermissionBanner purpose="cycle">
      <Button
        compact
        grow
        variant="text"
        label={t('notifications.notNow')}
        onPress={() => saveDismissal.mutate(true)}
      />
    </NotificationPermissionBanner>
  );
}
