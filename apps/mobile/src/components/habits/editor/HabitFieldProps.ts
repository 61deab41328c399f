import type { HabitDraft } from '@tidelle/core';
import type { Control } from 'react-hook-form';

export interface HabitFieldProps {
  control: Control<HabitDraft>;
}
