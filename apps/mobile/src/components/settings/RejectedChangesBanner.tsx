import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Banner, Button } from '../common';

export function RejectedChangesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rejectedCount } = useSyncStatus();
  if (rejectedCount === 0) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="warning"
      title={t('settings.rejected.title', { count: rejectedCount })}
      message={t('settings.rejected.message', { count: rejectedCount })}
    >
      <Button
        compact
        grow
        variant="secondary"
        label={t('settings.rejected.action')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
    </Banner>
  );
}
