import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import {
  Banner,
  ChoiceRow,
  FieldError,
  ListGroup,
  Screen,
  ScreenHeader,
  StateView,
  SwitchRow,
  Text,
} from '../../components/common';
import {
  useAppLockState,
  useSetAppLockEnabled,
  useSetAppLockTimeout,
} from '../../hooks/appLock/useAppLock';

const TIMEOUT_OPTIONS_MINUTES = [0, 1, 5];

export function AppLockScreen() {
  const { t } = useTranslation();
  const { isEnabled, timeoutMinutes } = useAppLockState().settings;
  const setEnabled = useSetAppLockEnabled();
  const setTimeoutMinutes = useSetAppLockTimeout();

  return (
    <Screen header={<ScreenHeader title={t('appLock.title')} />}>
      <View>
        <StateView
          icon={isEnabled ? 'lock-closed' : 'lock-open'}
          title={t('appLock.introTitle')}
          message={t('appLock.intro')}
        />
      </View>
      <ListGroup>
        <SwitchRow
          icon="finger-print"
          label={t('appLock.enable')}
          description={t(
            Platform.OS === 'android'
              ? 'appLock.enableDescriptionAndroid'
              : 'appLock.enableDescription',
          )}
          value={setEnabled.isPending ? setEnabled.variables : isEnabled}
          disabled={setEnabled.isPending}
          onChange={setEnabled.mutate}
        />
      </ListGroup>
      {setEnabled.data === 'failed' && <FieldError message={t('appLock.failed')} />}
      {setEnabled.data === 'notEnrolled' && (
        <Banner
          icon="keypad"
          tone="warning"
          title={t('appLock.notEnrolledTitle')}
          message={t('appLock.notEnrolledMessage')}
        />
      )}
      {isEnabled && (
        <ListGroup title={t('appLock.timeoutTitle')}>
          {TIMEOUT_OPTIONS_MINUTES.map((minutes) => (
            <ChoiceRow
              key={minutes}
              label={
                minutes === 0
                  ? t('appLock.immediately')
                  : t('appLock.afterMinutes', { count: minutes })
              }
              selected={minutes === timeoutMinutes}
              onPress={() => setTimeoutMinutes.mutate(minutes)}
            />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('appLock.limits')}
      </Text>
    </Screen>
  );
}
