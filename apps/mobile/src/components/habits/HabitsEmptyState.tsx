import type { HabitDraft } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useScheduleText } from '../../hooks/habits/useScheduleText';
import { Button, Card, Icon, SectionHeader, StateView } from '../common';
import { HabitHeading } from './HabitHeading';
import { createHabitTemplates } from './habitTemplates';

export function HabitsEmptyState({ onCreate }: { onCreate: (template?: HabitDraft) => void }) {
  const { t } = useTranslation();
  const { formatSchedule } = useScheduleText();
  const [templates] = useState(createHabitTemplates);
  return (
    <>
      <StateView
        icon="checkmark-circle"
        title={t('habits.empty.title')}
        message={t('habits.empty.message')}
      >
        <Button icon="add" label={t('habits.empty.create')} onPress={onCreate} />
      </StateView>
      <SectionHeader title={t('habits.empty.ideas')} />
      {templates.map((template) => (
        <Card key={template.name} onPress={() => onCreate(template)}>
          <HabitHeading habit={template} description={formatSchedule(template)}>
            <Icon name="add-circle-outline" size={26} color="primary" />
          </HabitHeading>
        </Card>
      ))}
    </>
  );
}
