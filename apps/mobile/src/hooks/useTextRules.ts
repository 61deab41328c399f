import { validateText } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

/** Returns the form rules of a required text of at most `maxLength` code points. */
export function useTextRules(maxLength: number, emptyMessage: string) {
  const { t } = useTranslation();
  const messages = { empty: emptyMessage, too_long: t('errors.tooLong', { limit: maxLength }) };
  return {
    validate(text: string) {
      const errorCode = validateText(text, maxLength);
      return errorCode === null || messages[errorCode];
    },
  };
}
