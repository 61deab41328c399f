import { REPORT_CYCLE_COUNTS } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { Icon, OptionTile, Row, Text } from '../common';

interface ReportRangePickerProps {
  value: number;
  /** Below `value` when fewer cycles are logged. */
  includedCycleCount: number;
  onChange: (cycleCount: number) => void;
}

export function ReportRangePicker({ value, includedCycleCount, onChange }: ReportRangePickerProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row role="radiogroup" aria-label={t('report.rangeLabel')} wrap>
        {REPORT_CYCLE_COUNTS.map((count) => (
          <OptionTile
            key={count}
            label={t('report.cycleCount', { count })}
            selected={count === value}
            minWidth={MIN_TOUCH_SIZE}
            onPress={() => onChange(count)}
          >
            <Text variant="subtitle" color={count === value ? 'primary' : 'text'}>
              {count}
            </Text>
            <Text variant="caption" color={count === value ? 'primary' : 'textMuted'}>
              {t('report.cycleUnit')}
            </Text>
          </OptionTile>
        ))}
      </Row>
      {includedCycleCount < value && (
        <Row gap="xs" align="flex-start">
          <Icon name="information-circle" size={17} color="primary" />
          <Text variant="label" weight={500} color="textMuted">
            {t('report.fewerCycles', { count: includedCycleCount })}
          </Text>
        </Row>
      )}
    </>
  );
}
