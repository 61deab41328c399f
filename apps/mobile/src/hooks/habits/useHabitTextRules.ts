import { MAX_HABIT_TEXT_LENGTH, validateHabitText } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

/** Returns the form rules of a habit name or a step title. */
export function useHabitTextRules(emptyMessage: string) {
  const { t } = useTranslation();
  const messages = {
    empty: emptyMessage,
    too_long: t('errors.tooLong', { limit: MAX_HABIT_TEXT_LENGTH }),
  };
  return {
    validate(text: string) {
      const errorCode = validateHabitText(text);
      return errorCode === null || messages[errorCode];
    },
  };
}
