import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../common';

export function AboutSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListGroup title={t('settings.about.title')}>
      <ListRow
        icon="information-circle"
        label={t('settings.about.disclaimer')}
        onPress={() => navigation.navigate('Disclaimer')}
      />
      <ListRow
        icon="shield-checkmark"
        tone="fertile"
        label={t('settings.about.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
      <ListRow
        icon="reader"
        tone="follicular"
        label={t('settings.about.terms')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
    </ListGroup>
  );
}
