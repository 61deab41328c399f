import { getLocales } from 'expo-localization';
import { t } from 'i18next';

import { getHttpStatus } from '../services/api/apiError';
import { AudioHttpError } from '../services/audio/audioFiles';

const BYTES_PER_MEGABYTE = 1_000_000;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats whole `seconds` as `m:ss` or `h:mm:ss`. */
export function formatClockDuration(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const minutes = Math.floor(seconds / 60) % 60;
  const prefix = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${prefix}:${padTwoDigits(seconds % 60)}`;
}

export function formatTotalSize(files: readonly { sizeBytes: number }[]): string {
  const megabytes = files.reduce((sum, file) => sum + file.sizeBytes, 0) / BYTES_PER_MEGABYTE;
  return t('wellbeing.megabytes', {
    size: megabytes.toLocaleString(getLocales()[0].languageTag, { maximumFractionDigits: 1 }),
  });
}

/** Returns the text for an audio request that the server denied, or `null` for any other error. */
export function getAccessErrorMessage(error: unknown): string | null {
  const status = error instanceof AudioHttpError ? error.status : getHttpStatus(error);
  if (status === 401) return t('errors.api.unauthenticated');
  return status === 403 ? t('errors.api.premium_required') : null;
}
