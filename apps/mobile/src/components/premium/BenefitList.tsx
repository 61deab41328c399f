import { PREMIUM_FEATURES, type PremiumFeature } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { Column, Icon, IconTile, Row, Text, type IconName } from '../common';

const FEATURE_ICONS: Record<PremiumFeature, { icon: IconName; tone: Tone }> = {
  habits: { icon: 'infinite', tone: 'primary' },
  audio: { icon: 'musical-notes', tone: 'follicular' },
  circle: { icon: 'chatbubbles', tone: 'pms' },
  report: { icon: 'document-text', tone: 'fertile' },
  sharing: { icon: 'link', tone: 'menstruation' },
};

interface BenefitListProps {
  firstFeature?: PremiumFeature;
  unlocked?: boolean;
}

export function BenefitList({ firstFeature = 'habits', unlocked = false }: BenefitListProps) {
  const { t } = useTranslation();
  const features = [
    firstFeature,
    ...PREMIUM_FEATURES.filter((feature) => feature !== firstFeature),
  ];
  return (
    <Column gap="sm">
      {features.map((feature) => (
        <Row key={feature} gap="md">
          <IconTile {...FEATURE_ICONS[feature]} />
          <Column flex={1}>
            <Text weight={600}>{t(`premium.features.${feature}.benefit`)}</Text>
          </Column>
          {unlocked && <Icon name="checkmark" color="fertile" />}
        </Row>
      ))}
    </Column>
  );
}
