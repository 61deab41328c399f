import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/auth/useSession';
import { ListGroup, ListRow } from '../common';

export function CircleSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account } = useSession();
  return (
    <ListGroup title={t('settings.circle.title')}>
      <ListRow
        icon="ban"
        tone="pms"
        label={t('settings.circle.blockedPeople')}
        onPress={() => navigation.navigate('BlockedPeople')}
      />
      <ListRow
        icon="heart"
        tone="menstruation"
        label={t('settings.circle.crisisHelp')}
        onPress={() => navigation.navigate('CrisisHelp')}
      />
      {account?.isModerator && (
        <ListRow
          icon="flag"
          tone="warning"
          label={t('settings.circle.moderation')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </ListGroup>
  );
}
