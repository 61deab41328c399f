import { useTranslation } from 'react-i18next';

import type { PostListQuery } from '../../hooks/circle/useFeed';
import { Button, Column, Skeleton } from '../common';
import { ListNote } from './ListNote';

export function NextPageFooter({ query }: { query: PostListQuery }) {
  const { t } = useTranslation();
  const hasFailed = query.isFetchNextPageError;
  if (query.isFetchingNextPage) return <Skeleton heights={[150]} />;
  return (
    <Column>
      {hasFailed && (
        <ListNote icon="alert-circle-outline" message={t('circle.feed.loadMoreFailed')} />
      )}
      <Button
        variant="secondary"
        label={hasFailed ? t('common.retry') : t('circle.feed.loadMore')}
        onPress={() => void query.fetchNextPage()}
      />
    </Column>
  );
}
