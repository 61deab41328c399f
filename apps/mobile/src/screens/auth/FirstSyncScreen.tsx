import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Button, Screen, StateView } from '../../components/common';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useTheme } from '../../hooks/useTheme';
import { useRuntime } from '../../runtime/RuntimeContext';

export function FirstSyncScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sync } = useRuntime();
  const { status, pulledRecordCount } = useStore(sync.store);
  const signOut = useSignOut();

  return (
    <Screen tint="primary">
      {status === 'failed' ? (
        <StateView
          icon="cloud-offline"
          title={t('auth.firstSync.failedTitle')}
          message={t('errors.network')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => void sync.runSync()} />
          <Button
            variant="text"
            label={t('auth.signOut.confirm')}
            onPress={() => signOut.mutate('thisDevice')}
          />
        </StateView>
      ) : (
        <StateView
          icon="cloud-download"
          title={t('auth.firstSync.title')}
          message={
            pulledRecordCount > 0
              ? t('auth.firstSync.progress', { count: pulledRecordCount })
              : t('auth.firstSync.message')
          }
        >
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
        </StateView>
      )}
    </Screen>
  );
}
