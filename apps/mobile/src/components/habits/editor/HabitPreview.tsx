import type { HabitDraft } from '@tidelle/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useScheduleText } from '../../../hooks/habits/useScheduleText';
import { Card } from '../../common';
import { CheckCircle } from '../CheckCircle';
import { HabitHeading } from '../HabitHeading';
import type { HabitFieldProps } from './HabitFieldProps';

export function HabitPreview({ control }: HabitFieldProps) {
  const { t } = useTranslation();
  const { formatSchedule } = useScheduleText();
  // Every field has a default value, so none is missing.
  const draft = useWatch({ control }) as HabitDraft;
  const name = draft.name.trim() || t('habits.editor.previewName');
  return (
    <Card>
      <HabitHeading habit={{ ...draft, name }} description={formatSchedule(draft)}>
        <CheckCircle checked color={draft.color} size={30} />
      </HabitHeading>
    </Card>
  );
}
