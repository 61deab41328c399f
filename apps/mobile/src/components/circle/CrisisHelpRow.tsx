import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../common';

export function CrisisHelpRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="call"
      label={t('circle.help.title')}
      description={t('circle.help.subtitle')}
      onPress={() => navigation.navigate('CrisisHelp')}
    />
  );
}
