import { useTranslation } from 'react-i18next';

import { useSupportEmail } from '../../hooks/circle/useSupportEmail';
import { openExternalLink } from '../../services/circle/externalLinks';
import { ListRow } from '../common';

export function SupportContactRow() {
  const { t } = useTranslation();
  const email = useSupportEmail();
  if (email === null) return null;
  return (
    <ListRow
      role="link"
      icon="mail"
      tone="follicular"
      label={t('circle.help.contact')}
      description={email}
      onPress={() => openExternalLink(`mailto:${email}`)}
    />
  );
}
