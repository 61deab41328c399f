import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/settings/useSyncSummary';
import { ListGroup, ListRow } from '../common';

export function DataSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state } = useSyncSummary();
  return (
    <ListGroup title={t('settings.data.title')}>
      <ListRow
        icon="cloud"
        tone="follicular"
        label={t('settings.sync.title')}
        value={t(`settings.sync.states.${state}.value`)}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ListRow
        icon="swap-vertical"
        tone="fertile"
        label={t('settings.data.transfer')}
        onPress={() => navigation.navigate('DataTransfer')}
      />
      <ListRow
        icon="trash"
        tone="danger"
        label={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </ListGroup>
  );
}
