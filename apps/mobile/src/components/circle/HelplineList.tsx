import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openExternalLink } from '../../services/circle/externalLinks';
import {
  findDeviceRegion,
  HELPLINE_REGIONS,
  HELPLINES,
  type Helpline,
} from '../../services/circle/helplines';
import { Card, Chip, Column, IconTile, Row, SectionHeader, Text } from '../common';

function HelplineCard({ name, phoneNumber, topic }: Helpline) {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openExternalLink(`tel:${phoneNumber.replace(/\D/g, '')}`)}>
      <Row gap="md">
        <Column flex={1}>
          <Text variant="caption" color="textMuted">
            {t(`circle.help.topics.${topic}`)}
          </Text>
          <Text weight={700}>{name}</Text>
          <Text variant="heading" weight={800} color="fertile">
            {t('circle.help.call', { phoneNumber })}
          </Text>
        </Column>
        <IconTile icon="call" tone="fertile" size={48} />
      </Row>
    </Card>
  );
}

export function HelplineList() {
  const { t } = useTranslation();
  const [selectedRegion, setSelectedRegion] = useState(findDeviceRegion);
  return (
    <>
      {selectedRegion && (
        <>
          <SectionHeader title={t(`circle.help.regions.${selectedRegion}`)} />
          {HELPLINES[selectedRegion].map((helpline) => (
            <HelplineCard key={helpline.name} {...helpline} />
          ))}
        </>
      )}
      <Text role="heading" variant="label" color="textMuted">
        {t('circle.help.chooseRegion')}
      </Text>
      <Row wrap role="radiogroup">
        {HELPLINE_REGIONS.map((region) => (
          <Chip
            key={region}
            role="radio"
            label={t(`circle.help.regions.${region}`)}
            selected={region === selectedRegion}
            onPress={() => setSelectedRegion(region)}
          />
        ))}
      </Row>
    </>
  );
}
