import { openURL } from 'expo-linking';
import { t } from 'i18next';

import { showToast } from '../feedback/toast';

/** Shows a toast when no app handles `url`, such as `tel:` on a tablet. */
export function openExternalLink(url: string): void {
  openURL(url).catch(() => showToast({ message: t('circle.help.linkFailed'), kind: 'error' }));
}
