import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tidelle/api-client';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useComposer } from '../../hooks/circle/useComposer';
import type { PostListQuery } from '../../hooks/circle/useFeed';
import { showToast } from '../../services/feedback/toast';
import { QueryFallback } from '../common';
import { ComposeButton } from './ComposeButton';
import { ComposerSheet } from './ComposerSheet';
import { ListNote } from './ListNote';
import { PostList } from './PostList';

interface ThreadProps {
  post: Post;
  repliesQuery: PostListQuery;
  opensComposer: boolean;
  onRefreshed: () => void;
}

function ThreadFooter({ post, repliesQuery }: Pick<ThreadProps, 'post' | 'repliesQuery'>) {
  const { t } = useTranslation();
  if (!repliesQuery.data)
    return (
      <QueryFallback
        query={repliesQuery}
        skeletonHeights={[120, 120]}
        offlineTitle={t('circle.offlineTitle')}
      />
    );
  if (post.isDeleted)
    return <ListNote icon="lock-closed-outline" message={t('circle.thread.closed')} />;
  if (repliesQuery.data.length > 0) return null;
  return <ListNote icon="chatbubbles-outline" message={t('circle.thread.noReplies')} />;
}

export function Thread({ post, repliesQuery, opensComposer, onRefreshed }: ThreadProps) {
  const { t } = useTranslation();
  const composer = useComposer(opensComposer);
  const listRef = useRef<FlashListRef<Post>>(null);

  function handlePosted() {
    const message = t('circle.composer.reply.sent');
    if (repliesQuery.hasNextPage) {
      showToast({ message });
    } else {
      // The reply is the last row, which a toast would cover.
      listRef.current?.scrollToEnd({ animated: true });
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return (
    <>
      <PostList
        ref={listRef}
        posts={[post, ...(repliesQuery.data ?? [])]}
        query={repliesQuery}
        footer={<ThreadFooter post={post} repliesQuery={repliesQuery} />}
        onRefreshed={onRefreshed}
      />
      {!post.isDeleted && (
        <ComposeButton label={t('circle.composer.reply.title')} onPress={composer.openSheet} />
      )}
      {!post.isDeleted && composer.isOpen && (
        <ComposerSheet
          composer={composer}
          target={{ group: post.group, parent: post }}
          onPosted={handlePosted}
        />
      )}
    </>
  );
}
