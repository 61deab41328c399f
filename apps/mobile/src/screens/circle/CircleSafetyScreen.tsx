import { useTranslation } from 'react-i18next';

import { CommunityRules } from '../../components/circle/CommunityRules';
import { CrisisHelpRow } from '../../components/circle/CrisisHelpRow';
import { SupportContactRow } from '../../components/circle/SupportContactRow';
import { ListGroup, ListRow, Screen, ScreenHeader } from '../../components/common';
import type { ScreenProps } from '../../navigation/RootStack';

export function CircleSafetyScreen({ navigation }: ScreenProps<'CircleSafety'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('circle.rules.title')} />}>
      <CommunityRules title={t('circle.rules.heading')} />
      <ListGroup title={t('circle.rules.supportHeading')}>
        <CrisisHelpRow />
        <ListRow
          icon="ban"
          tone="menstruation"
          label={t('circle.blocks.title')}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
        <SupportContactRow />
      </ListGroup>
    </Screen>
  );
}
