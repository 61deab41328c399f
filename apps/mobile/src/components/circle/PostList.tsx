import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tidelle/api-client';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { PostListQuery } from '../../hooks/circle/useFeed';
import { usePostActions } from '../../hooks/circle/usePostActions';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../i18n/errorMessages';
import { showToast } from '../../services/feedback/toast';
import { Sheet } from '../common';
import { COMPOSE_BUTTON_CLEARANCE } from './ComposeButton';
import { NextPageFooter } from './NextPageFooter';
import { PostCard } from './PostCard';
import { PostOptions } from './PostOptions';
import { ReportForm } from './ReportForm';

interface PostListProps {
  ref?: Ref<FlashListRef<Post>>;
  posts: Post[];
  /** The source of further pages. */
  query: PostListQuery;
  header?: ReactElement;
  /** Follows the last page. */
  footer: ReactElement | null;
  /** Receives the query's posts after a pull to refresh. */
  onRefreshed: (posts: Post[]) => void;
  onOpenThread?: (post: Post, opensComposer: boolean) => void;
}

export function PostList({
  ref,
  posts,
  query,
  header,
  footer,
  onRefreshed,
  onOpenThread,
}: PostListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirmDeletion, confirmBlock } = usePostActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  // Rows are recycled, so the list owns the sheet.
  const [sheet, setSheet] = useState<{ post: Post; view: 'options' | 'report' }>();
  const closeSheet = () => setSheet(undefined);

  async function refreshPosts() {
    setIsRefreshing(true);
    const { data = [], error } = await query.refetch();
    setIsRefreshing(false);
    onRefreshed(data);
    if (error) showToast({ message: getErrorMessage(error), kind: 'error' });
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  function runPostAction(action: (post: Post) => Promise<void>, post: Post) {
    closeSheet();
    void action(post);
  }

  return (
    <>
      <FlashList
        ref={ref}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: post }) => (
          <View style={[styles.row, post.parentId !== null && styles.reply]}>
            <PostCard
              post={post}
              onOpenThread={onOpenThread}
              onOpenOptions={() => setSheet({ post, view: 'options' })}
              onReport={() => setSheet({ post, view: 'report' })}
            />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={query.hasNextPage ? <NextPageFooter query={query} /> : footer}
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
        onEndReached={handleEndReached}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshPosts()}
            tintColor={colors.primary}
          />
        }
      />
      {sheet && (
        <Sheet
          title={sheet.view === 'report' ? t('circle.report.title') : t('circle.post.options')}
          onClose={closeSheet}
        >
          {sheet.view === 'report' ? (
            <ReportForm postId={sheet.post.id} onSent={closeSheet} />
          ) : (
            <PostOptions
              post={sheet.post}
              onDelete={() => runPostAction(confirmDeletion, sheet.post)}
              onBlock={() => runPostAction(confirmBlock, sheet.post)}
              onReport={() => setSheet({ post: sheet.post, view: 'report' })}
            />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: COMPOSE_BUTTON_CLEARANCE,
  },
  row: { paddingBottom: SPACING.md },
  reply: { paddingLeft: SPACING.xl },
});
