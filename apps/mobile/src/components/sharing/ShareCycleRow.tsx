import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useShareList } from '../../hooks/sharing/useShares';
import { ListRow } from '../common';

export function ShareCycleRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shares = [], revokesAt } = useShareList().data ?? {};
  const summary = revokesAt
    ? t('sharing.paused.status')
    : t('sharing.linkCount', { count: shares.length });
  return (
    <ListRow
      icon="link"
      tone="menstruation"
      label={t('sharing.title')}
      value={shares.length > 0 ? summary : undefined}
      onPress={() => navigation.navigate('ShareCycle')}
    />
  );
}
