import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/auth/useSession';
import { Banner, Button } from '../common';

export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useSession().token !== null) return null;
  return (
    <Banner
      icon="sync"
      tone="warning"
      title={t('auth.expired.title')}
      message={t('auth.expired.message')}
    >
      <Button
        compact
        grow
        variant="secondary"
        label={t('auth.expired.action')}
        onPress={() => navigation.navigate('Welcome')}
      />
    </Banner>
  );
}
