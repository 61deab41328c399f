import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { ListRow } from '../common';

export function NotificationsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permission } = useNotificationPermission();
  return (
    <ListRow
      icon="notifications"
      tone="pms"
      label={t('notifications.title')}
      value={t(permission === 'granted' ? 'common.on' : 'common.off')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
