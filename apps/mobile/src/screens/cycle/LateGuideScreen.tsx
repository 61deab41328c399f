import { useTranslation } from 'react-i18next';

import {
  ArticleSection,
  Button,
  Disclaimer,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/common';
import type { ScreenProps } from '../../navigation/RootStack';

export function LateGuideScreen({ navigation }: ScreenProps<'LateGuide'>) {
  const { t } = useTranslation();
  const guide = t('late.guide', { returnObjects: true });
  return (
    <Screen tint="warning" header={<ScreenHeader title={guide.title} />}>
      <Text>{guide.intro}</Text>
      <ArticleSection icon="leaf" tone="fertile" {...guide.causes} />
      <ArticleSection icon="flask" tone="pms" {...guide.pregnancy} />
      <ArticleSection icon="medkit" tone="follicular" {...guide.doctor} />
      <ArticleSection icon="call" tone="menstruation" {...guide.urgent} />
      <Button
        variant="secondary"
        icon="pause"
        iconColor="warning"
        label={t('pause.title')}
        onPress={() => navigation.replace('Pause')}
      />
      <Disclaimer />
    </Screen>
  );
}
