import type { ShareList } from '@tidelle/api-client';
import { MAX_SHARE_COUNT, toLocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../i18n/formatters';
import { Banner, ListGroup, SectionHeader, StateView } from '../common';
import { ShareRow } from './ShareRow';

export function ShareLinks({ shares, revokesAt }: ShareList) {
  const { t } = useTranslation();
  if (shares.length === 0) {
    return (
      <StateView
        icon="link"
        tone="menstruation"
        title={t('sharing.emptyTitle')}
        message={t('sharing.emptyMessage')}
      />
    );
  }
  return (
    <>
      {revokesAt !== null && (
        <Banner
          icon="time"
          tone="warning"
          title={t('sharing.paused.title')}
          message={t('sharing.paused.message', {
            date: formatDate(toLocalDate(new Date(revokesAt)), 'dayMonth'),
          })}
        />
      )}
      <SectionHeader
        title={t('sharing.list.title')}
        detail={t('sharing.list.usage', { shareCount: shares.length, limit: MAX_SHARE_COUNT })}
      />
      <ListGroup>
        {shares.map((share) => (
          <ShareRow key={share.id} share={share} isPaused={revokesAt !== null} />
        ))}
      </ListGroup>
    </>
  );
}
