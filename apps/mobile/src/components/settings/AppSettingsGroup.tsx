import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAppLockState } from '../../hooks/appLock/useAppLock';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import { formatWeekday } from '../../i18n/formatters';
import { useThemeStore, type ThemePreference } from '../../store/themeStore';
import { ListGroup, ListRow } from '../common';
import { GoogleCalendarRow } from '../googleCalendar/GoogleCalendarRow';
import { NotificationsRow } from '../notifications/NotificationsRow';
import { SubscriptionRow } from '../premium/SubscriptionRow';
import { SelectRow } from './SelectRow';

/** Monday, Sunday and Saturday. */
const WEEK_START_DAYS = [1, 0, 6];

export function AppSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const themePreference = useThemeStore((state) => state.preference);
  const isAppLockEnabled = useAppLockState().settings.isEnabled;
  const { weekStart } = useProfile();
  const updateProfile = useUpdateProfile();
  const description = t('settings.followsPhone');
  return (
    <ListGroup title={t('settings.app.title')}>
      <NotificationsRow />
      <GoogleCalendarRow />
      <ListRow
        icon="lock-closed"
        label={t('appLock.title')}
        value={t(isAppLockEnabled ? 'common.on' : 'common.off')}
        onPress={() => navigation.navigate('AppLock')}
      />
      <SubscriptionRow />
      <SelectRow<ThemePreference>
        icon="contrast"
        tone="pms"
        label={t('settings.theme.title')}
        options={[
          { value: 'system', label: t('settings.theme.system'), description },
          { value: 'light', label: t('settings.theme.light') },
          { value: 'dark', label: t('settings.theme.dark') },
        ]}
        value={themePreference}
        onChange={(preference) => useThemeStore.setState({ preference })}
      />
      <SelectRow
        icon="today"
        tone="follicular"
        label={t('settings.weekStart.title')}
        options={[
          { value: null, label: t('settings.weekStart.automatic'), description },
          ...WEEK_START_DAYS.map((value) => ({ value, label: formatWeekday(value, 'long') })),
        ]}
        value={weekStart}
        onChange={(value) => updateProfile.mutate({ weekStart: value })}
      />
      <ListRow
        icon="download"
        tone="fertile"
        label={t('settings.app.downloads')}
        onPress={() => navigation.navigate('Downloads')}
      />
    </ListGroup>
  );
}
