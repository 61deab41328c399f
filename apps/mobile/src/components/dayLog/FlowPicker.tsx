import { FLOWS, type Flow } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { Icon, OptionTile, Row, SectionHeader, Text, type IconName } from '../common';

const FLOW_ICONS: Record<Flow, IconName[]> = {
  none: ['remove'],
  spotting: ['ellipse'],
  light: ['water'],
  medium: ['water', 'water'],
  heavy: ['water', 'water', 'water'],
};

export function FlowPicker({
  value,
  onChange,
}: {
  value: Flow | null;
  onChange: (flow: Flow | null) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('dayLog.flow')} />
      <Row role="radiogroup" aria-label={t('dayLog.flow')} wrap>
        {FLOWS.map((flow) => {
          const isSelected = flow === value;
          return (
            <OptionTile
              key={flow}
              label={t(`dayLog.flows.${flow}`)}
              selected={isSelected}
              selectedColor="menstruation"
              minWidth={50}
              onPress={() => onChange(isSelected ? null : flow)}
            >
              <Row style={{ height: 22, gap: 0 }}>
                {FLOW_ICONS[flow].map((icon, index) => (
                  <Icon
                    key={index}
                    name={icon}
                    size={flow === 'spotting' ? 8 : 15}
                    color={isSelected ? 'onPrimary' : 'menstruation'}
                  />
                ))}
              </Row>
              <Text variant="micro" color={isSelected ? 'onPrimary' : 'text'}>
                {t(`dayLog.flows.${flow}`)}
              </Text>
            </OptionTile>
          );
        })}
      </Row>
    </>
  );
}
