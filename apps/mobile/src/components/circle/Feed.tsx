import { useNavigation } from '@react-navigation/native';
import type { GroupSlug, Post } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useComposer } from '../../hooks/circle/useComposer';
import type { PostListQuery } from '../../hooks/circle/useFeed';
import { usePendingPosts } from '../../hooks/circle/usePendingPosts';
import { showToast } from '../../services/feedback/toast';
import { StateView } from '../common';
import { ComposeButton } from './ComposeButton';
import { ComposerSheet } from './ComposerSheet';
import { GroupDescription } from './GroupDescription';
import { GROUP_APPEARANCE } from './groups';
import { ListNote } from './ListNote';
import { NewPostsPill } from './NewPostsPill';
import { PostList } from './PostList';

interface FeedProps {
  group: GroupSlug;
  posts: Post[];
  query: PostListQuery;
}

export function Feed({ group, posts, query }: FeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const composer = useComposer();
  const { visiblePosts, pendingCount, revealedTimestamp, revealPosts } = usePendingPosts(posts);
  const footer =
    visiblePosts.length === 0 ? (
      <StateView
        {...GROUP_APPEARANCE[group]}
        title={t('circle.feed.emptyTitle')}
        message={t('circle.feed.emptyMessage')}
      />
    ) : (
      <ListNote icon="checkmark-circle-outline" message={t('circle.feed.end')} />
    );

  function handlePosted(post: Post) {
    revealPosts([post]);
    showToast({ message: t('circle.composer.post.sent') });
  }

  return (
    <>
      <PostList
        // Revealing posts remounts the list, which starts again at its first row.
        key={revealedTimestamp}
        posts={visiblePosts}
        query={query}
        header={<GroupDescription group={group} isCovered={pendingCount > 0} />}
        footer={footer}
        onRefreshed={revealPosts}
        onOpenThread={({ id }, opensComposer) =>
          navigation.navigate('Thread', { group, postId: id, opensComposer })
        }
      />
      {pendingCount > 0 && (
        <NewPostsPill postCount={pendingCount} onPress={() => revealPosts(posts)} />
      )}
      <ComposeButton label={t('circle.composer.post.title')} onPress={composer.openSheet} />
      {composer.isOpen && (
        <ComposerSheet composer={composer} target={{ group }} onPosted={handlePosted} />
      )}
    </>
  );
}
