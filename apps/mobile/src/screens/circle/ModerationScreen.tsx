import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportedPostCard } from '../../components/circle/ReportedPostCard';
import { Chip, QueryView, Row, Screen, ScreenHeader, StateView } from '../../components/common';
import { useReportedPosts } from '../../hooks/circle/useModeration';
import { getApiError } from '../../services/api/apiError';

const LIST_NAMES = ['queue', 'removed'] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('queue');
  const query = useReportedPosts(listName);
  const header = <ScreenHeader title={t('circle.moderation.title')} />;

  if (getApiError(query.error).code === 'moderator_required')
    return (
      <Screen header={header}>
        <StateView
          icon="lock-closed"
          title={t('circle.moderation.deniedTitle')}
          message={t('circle.moderation.deniedMessage')}
        />
      </Screen>
    );

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <Row wrap role="radiogroup">
        {LIST_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`circle.moderation.lists.${name}.label`)}
            selected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </Row>
      <QueryView query={query} skeletonHeights={[260, 260]}>
        {(posts) =>
          posts.length === 0 ? (
            <StateView
              icon="shield-checkmark"
              tone="fertile"
              title={t(`circle.moderation.lists.${listName}.emptyTitle`)}
              message={t(`circle.moderation.lists.${listName}.emptyMessage`)}
            />
          ) : (
            posts.map((post) => (
              <ReportedPostCard key={post.id} post={post} isQueued={listName === 'queue'} />
            ))
          )
        }
      </QueryView>
    </Screen>
  );
}
