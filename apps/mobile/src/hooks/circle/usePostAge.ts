import { formatElapsedTime } from '../../i18n/formatters';
import { useRuntime } from '../../runtime/RuntimeContext';

export function usePostAge(createdAt: string): string {
  return formatElapsedTime(useRuntime().clock.getNow().getTime() - Date.parse(createdAt));
}
