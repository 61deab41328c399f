import { t } from 'i18next';

import { PeriodValidationError } from '../database/repositories/cycleRepository';
import { getApiError, isNetworkError } from '../services/api/apiError';
import { errors } from './en';
import { formatDate, formatDuration } from './formatters';

function hasMessage(code: string): code is keyof typeof errors.api {
  return code in errors.api;
}

/** Returns user-facing text for any error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof PeriodValidationError) {
    const { periodError } = error;
    return 'conflictingStartDate' in periodError
      ? t(`errors.period.${periodError.code}`, {
          date: formatDate(periodError.conflictingStartDate, 'dayMonth'),
        })
      : t(`errors.period.${periodError.code}`);
  }
  if (isNetworkError(error)) return t('errors.network');
  const { code = '', retryAfterSeconds } = getApiError(error);
  if (retryAfterSeconds !== undefined)
    return t('errors.rateLimited', { duration: formatDuration(retryAfterSeconds) });
  return hasMessage(code) ? t(`errors.api.${code}`) : t('errors.unexpected');
}
