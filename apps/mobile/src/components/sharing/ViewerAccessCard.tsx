import { useTranslation } from 'react-i18next';

import type { Tone } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { Card, Column, Icon, Row, Text, type IconName } from '../common';

interface AccessListProps {
  title: string;
  icon: IconName;
  tone: Tone;
  items: string[];
}

function AccessList({ title, icon, tone, items }: AccessListProps) {
  return (
    <Column gap="sm">
      <Text role="heading" weight={700}>
        {title}
      </Text>
      {items.map((item) => (
        <Row key={item}>
          <Icon name={icon} size={18} color={tone} />
          <Text variant="label" weight={500}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** States exactly what the viewer page contains. */
export function ViewerAccessCard() {
  const { t } = useTranslation();
  const { hideFertileDays } = useProfile();
  const visibleItems: string[] = [t('sharing.access.phase'), t('sharing.access.nextPeriod')];
  const hiddenItems: string[] = [t('sharing.access.name'), t('sharing.access.logs')];
  (hideFertileDays ? hiddenItems : visibleItems).push(t('sharing.access.fertileWindow'));

  return (
    <Card>
      <Column gap="lg">
        <AccessList
          title={t('sharing.access.visibleTitle')}
          icon="checkmark-circle"
          tone="fertile"
          items={visibleItems}
        />
        <AccessList
          title={t('sharing.access.hiddenTitle')}
          icon="eye-off"
          tone="primary"
          items={hiddenItems}
        />
        <Text variant="caption" color="textMuted">
          {t('sharing.access.lateNote')}
        </Text>
      </Column>
    </Card>
  );
}
