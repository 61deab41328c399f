import { toLocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import { Banner } from '../common';

export function SuspensionBanner({ suspendedUntil }: { suspendedUntil: string }) {
  const { t } = useTranslation();
  const date = formatDate(toLocalDate(new Date(suspendedUntil)), 'dayMonth');
  return (
    <Banner
      icon="pause"
      tone="warning"
      title={t('circle.suspension.title')}
      message={t('circle.suspension.message', { date })}
    />
  );
}
