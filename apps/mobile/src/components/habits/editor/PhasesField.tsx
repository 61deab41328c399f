import { getVisibleHabitPhases, HABIT_PHASES, toggleHabitPhase } from '@tidelle/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../../hooks/useProfile';
import { Chip, Column, Row, SectionHeader, Text } from '../../common';
import type { HabitFieldProps } from './HabitFieldProps';

export function PhasesField({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const { hideFertileDays } = useProfile();
  const { field } = useController({ control, name: 'phases' });
  const selectedPhases = getVisibleHabitPhases(field.value, hideFertileDays);

  return (
    <Column gap="sm">
      <SectionHeader title={t('habits.editor.phases')} />
      <Row wrap>
        <Chip
          role="checkbox"
          label={t('habits.editor.allPhases')}
          selected={selectedPhases.length === 0}
          onPress={() => field.onChange([])}
        />
        {getVisibleHabitPhases(HABIT_PHASES, hideFertileDays).map((phase) => (
          <Chip
            key={phase}
            role="checkbox"
            label={
              phase === 'fertile' ? t('cycle.phases.fertile') : t(`cycle.shortPhases.${phase}`)
            }
            selected={selectedPhases.includes(phase)}
            onPress={() => field.onChange(toggleHabitPhase(field.value, phase, hideFertileDays))}
          />
        ))}
      </Row>
      {selectedPhases.length > 0 && (
        <Text variant="caption" color="textMuted">
          {t('habits.editor.phasesHint')}
        </Text>
      )}
    </Column>
  );
}
