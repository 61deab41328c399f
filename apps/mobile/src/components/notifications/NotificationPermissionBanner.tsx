import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Banner, Button } from '../common';

interface NotificationPermissionBannerProps {
  purpose: 'cycle' | 'habits';
  /** Additional actions. */
  children?: ReactNode;
}

/** Gives the reason before the system prompt, or links to the system settings after a denial. */
export function NotificationPermissionBanner({
  purpose,
  children,
}: NotificationPermissionBannerProps) {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Banner
      icon={isDenied ? 'notifications-off' : 'notifications'}
      tone={isDenied ? 'warning' : 'pms'}
      title={t(`notifications.${permission}.title`)}
      message={t(`notifications.${permission}.${purpose}`)}
    >
      <Button
        compact
        grow
        variant="secondary"
        label={t(`notifications.${permission}.action`)}
        onPress={isDenied ? () => void Linking.openSettings() : requestPermission}
      />
      {children}
    </Banner>
  );
}
