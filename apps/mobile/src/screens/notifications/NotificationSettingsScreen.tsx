import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  OptionTile,
  Row,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
} from '../../components/common';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/RootStack';
import { buildNotificationContent } from '../../services/notifications/notificationRequest';

const REMINDER_DAY_OPTIONS = [1, 2, 3, 4, 5];
const DEFAULT_REMINDER_DAYS = 2;

export function NotificationSettingsScreen({ navigation }: ScreenProps<'NotificationSettings'>) {
  const { t } = useTranslation();
  const { lateNoticeEnabled, periodReminderDays, notificationDetailsEnabled } = useProfile();
  const { mutate: updateProfile } = useUpdateProfile();
  const text = t('notifications.settings', { returnObjects: true });
  const preview = buildNotificationContent(
    {
      kind: 'period',
      daysUntilPeriod: periodReminderDays ?? DEFAULT_REMINDER_DAYS,
      trigger: { kind: 'immediate' },
    },
    notificationDetailsEnabled,
  );

  return (
    <Screen header={<ScreenHeader title={t('notifications.title')} />}>
      <NotificationPermissionBanner purpose="cycle" />
      <ListGroup title={text.cycleTitle}>
        <SwitchRow
          icon="time"
          tone="warning"
          {...text.late}
          value={lateNoticeEnabled}
          onChange={(isEnabled) => updateProfile({ lateNoticeEnabled: isEnabled })}
        />
        <SwitchRow
          icon="water"
          tone="menstruation"
          {...text.period}
          value={periodReminderDays !== null}
          onChange={(isEnabled) =>
            updateProfile({ periodReminderDays: isEnabled ? DEFAULT_REMINDER_DAYS : null })
          }
        />
        {periodReminderDays !== null && (
          <Row
            role="radiogroup"
            aria-label={text.period.label}
            wrap
            style={{ paddingVertical: SPACING.sm }}
          >
            {REMINDER_DAY_OPTIONS.map((count) => (
              <OptionTile
                key={count}
                minWidth={MIN_TOUCH_SIZE}
                label={t('common.days', { count })}
                selected={count === periodReminderDays}
                onPress={() => updateProfile({ periodReminderDays: count })}
              >
                <Text variant="heading" color={count === periodReminderDays ? 'primary' : 'text'}>
                  {count}
                </Text>
                <Text variant="micro" color="textMuted">
                  {t('common.dayUnit', { count })}
                </Text>
              </OptionTile>
            ))}
          </Row>
        )}
      </ListGroup>
      <ListGroup title={text.lockScreenTitle}>
        <SwitchRow
          icon="eye"
          tone="follicular"
          {...text.details}
          value={notificationDetailsEnabled}
          onChange={(isEnabled) => updateProfile({ notificationDetailsEnabled: isEnabled })}
        />
        <ListRow
          icon="notifications"
          label={preview.title}
          description={preview.body}
          value={text.preview}
        />
      </ListGroup>
      <ListGroup title={t('common.tabs.Habits')}>
        <ListRow
          icon="checkmark-circle"
          tone="fertile"
          {...text.habits}
          onPress={() => navigation.popTo('Tabs', { screen: 'Habits' })}
        />
      </ListGroup>
    </Screen>
  );
}
