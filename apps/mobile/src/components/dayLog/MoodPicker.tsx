import { MOODS, type Mood } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { MOOD_EMOJI } from '../../constants/moods';
import { Column, OptionTile, Row, SectionHeader, Text } from '../common';

const MOOD_ROWS = [MOODS.slice(0, 4), MOODS.slice(4)];

export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange: (mood: Mood | null) => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('dayLog.mood')} />
      <Column role="radiogroup" aria-label={t('dayLog.mood')} gap="sm">
        {MOOD_ROWS.map((moods, rowIndex) => (
          <Row key={rowIndex} wrap>
            {moods.map((mood) => (
              <OptionTile
                key={mood}
                label={t(`dayLog.moods.${mood}`)}
                selected={mood === value}
                minWidth={64}
                onPress={() => onChange(mood === value ? null : mood)}
              >
                <Text variant="title" maxFontSizeMultiplier={1.3}>
                  {MOOD_EMOJI[mood]}
                </Text>
                <Text variant="caption" weight={600} color={mood === value ? 'primary' : 'text'}>
                  {t(`dayLog.moods.${mood}`)}
                </Text>
              </OptionTile>
            ))}
          </Row>
        ))}
      </Column>
    </>
  );
}
