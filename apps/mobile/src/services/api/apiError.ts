import type { ErrorBody } from '@tidelle/api-client';
import { isAxiosError } from 'axios';

/** Returns the server's error body. Its fields are absent for any other error. */
export function getApiError(error: unknown): Partial<ErrorBody> {
  return (isAxiosError<ErrorBody | null>(error) ? error.response?.data : null) ?? {};
}

export function getHttpStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Reports whether a request ended without a response, a timeout included. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}
