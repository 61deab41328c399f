import { toLocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { ArticleSection, Screen, ScreenHeader, Text } from '../../components/common';
import { DisclaimerPoints } from '../../components/cycle/DisclaimerPoints';
import { useProfile } from '../../hooks/useProfile';
import { formatDate } from '../../i18n/formatters';

export function DisclaimerScreen() {
  const { t } = useTranslation();
  const { disclaimerAcceptedAt } = useProfile();
  const limits = t('disclaimer.limits', { returnObjects: true });
  return (
    <Screen header={<ScreenHeader title={t('disclaimer.title')} />}>
      <DisclaimerPoints />
      <ArticleSection icon="calendar-clear" {...limits.calendar} />
      <ArticleSection icon="flower" tone="fertile" {...limits.fertile} />
      <ArticleSection icon="analytics" tone="pms" {...limits.confidence} />
      {disclaimerAcceptedAt !== null && (
        <Text variant="caption" color="textMuted" align="center">
          {t('disclaimer.acceptedOn', {
            date: formatDate(toLocalDate(new Date(disclaimerAcceptedAt)), 'dayMonthYear'),
          })}
        </Text>
      )}
    </Screen>
  );
}
