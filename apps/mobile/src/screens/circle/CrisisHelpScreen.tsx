import { useTranslation } from 'react-i18next';

import { HelplineList } from '../../components/circle/HelplineList';
import { SupportContactRow } from '../../components/circle/SupportContactRow';
import { Banner, ListGroup, ListRow, Screen, ScreenHeader, Text } from '../../components/common';
import { openExternalLink } from '../../services/circle/externalLinks';
import { HELPLINE_DIRECTORY_HOST } from '../../services/circle/helplines';

export function CrisisHelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen tint="fertile" header={<ScreenHeader title={t('circle.help.title')} />}>
      <Text>{t('circle.help.intro')}</Text>
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t('circle.help.emergencyTitle')}
        message={t('circle.help.emergencyMessage')}
      />
      <HelplineList />
      <ListGroup title={t('circle.help.moreHeading')}>
        <ListRow
          role="link"
          icon="earth"
          label={t('circle.help.directory')}
          description={HELPLINE_DIRECTORY_HOST}
          onPress={() => openExternalLink(`https://${HELPLINE_DIRECTORY_HOST}`)}
        />
        <SupportContactRow />
      </ListGroup>
    </Screen>
  );
}
