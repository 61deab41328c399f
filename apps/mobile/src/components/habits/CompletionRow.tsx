import type { Completion } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useFontScale } from '../../hooks/useTheme';
import { Column, ProgressBar, Row, Text } from '../common';
import { formatCompletion } from './formatCompletion';

const LABEL_WIDTH = 84;
const PERCENT_WIDTH = 40;

interface CompletionRowProps {
  label: string;
  completion: Completion;
  color?: string;
}

export function CompletionRow({ label, completion, color }: CompletionRowProps) {
  const { t } = useTranslation();
  const fontScale = useFontScale();
  const { doneCount, scheduledCount, percent } = completion;
  return (
    <Row>
      <Column aria-hidden style={{ width: LABEL_WIDTH * fontScale, maxWidth: '50%' }}>
        <Text variant="label">{label}</Text>
        <Text variant="micro" weight={500} color="textMuted">
          {percent === null
            ? t('habits.noDays')
            : t('habits.count', { doneCount, totalCount: scheduledCount })}
        </Text>
      </Column>
      <Column flex={1}>
        <ProgressBar
          label={t('habits.labelledValue', { label, value: formatCompletion(completion) })}
          progress={(percent ?? 0) / 100}
          color={color}
        />
      </Column>
      <Text
        aria-hidden
        variant="label"
        align="right"
        maxFontSizeMultiplier={1.5}
        style={{ minWidth: PERCENT_WIDTH }}
      >
        {percent === null ? t('habits.noValue') : t('habits.percent', { percent })}
      </Text>
    </Row>
  );
}
