import type { Post } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { usePostAge } from '../../hooks/circle/usePostAge';
import {
  Badge,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../common';
import { Avatar } from './Avatar';

const PREVIEW_LINE_COUNT = 8;

interface PostCardProps {
  post: Post;
  /** Present in a feed, where the card shortens the body and has a row of actions. */
  onOpenThread?: (post: Post, opensComposer: boolean) => void;
  onOpenOptions: () => void;
  onReport: () => void;
}

function PostHeader({ post, onOpenOptions }: Pick<PostCardProps, 'post' | 'onOpenOptions'>) {
  const { t } = useTranslation();
  const age = usePostAge(post.createdAt);
  return (
    <Row gap="md" style={styles.header}>
      <Avatar name={post.authorName} />
      <Column flex={1}>
        <Row>
          <Text weight={700} numberOfLines={1}>
            {post.authorName ?? t('circle.post.anonymous')}
          </Text>
          {post.isMine && <Badge label={t('circle.post.mine')} />}
        </Row>
        <Text variant="caption" color="textMuted">
          {age}
        </Text>
      </Column>
      <IconButton
        plain
        icon="ellipsis-horizontal"
        color="textMuted"
        label={t('circle.post.options')}
        onPress={onOpenOptions}
      />
    </Row>
  );
}

function FooterAction(props: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Touchable aria-label={props.label} onPress={props.onPress} style={styles.action}>
      <Icon name={props.icon} size={17} color="textMuted" />
      <Text variant="label" color="textMuted">
        {props.label}
      </Text>
    </Touchable>
  );
}

function PostBody({ post, onOpenThread }: Pick<PostCardProps, 'post' | 'onOpenThread'>) {
  const { t } = useTranslation();
  if (post.isDeleted)
    return (
      <Row>
        <Icon name="trash-outline" size={17} color="textMuted" />
        <Text color="textMuted">{t('circle.post.deleted')}</Text>
      </Row>
    );
  if (!onOpenThread) return <Text>{post.body}</Text>;
  return (
    <Touchable role="link" onPress={() => onOpenThread(post, false)}>
      <Text numberOfLines={PREVIEW_LINE_COUNT}>{post.body}</Text>
    </Touchable>
  );
}

export function PostCard({ post, onOpenThread, onOpenOptions, onReport }: PostCardProps) {
  const { t } = useTranslation();
  const { replyCount } = post;
  const isReportable = !post.isMine && !post.isDeleted;
  return (
    <Card testID="post-card" style={styles.card}>
      {!post.isDeleted && <PostHeader post={post} onOpenOptions={onOpenOptions} />}
      <PostBody post={post} onOpenThread={onOpenThread} />
      {onOpenThread && (
        <Row wrap justify="space-between" style={styles.footer}>
          <FooterAction
            icon="chatbubble-outline"
            label={
              replyCount === 0
                ? t('circle.post.reply')
                : t('circle.post.replies', { count: replyCount })
            }
            onPress={() => onOpenThread(post, replyCount === 0)}
          />
          {isReportable && (
            <FooterAction
              icon="flag-outline"
              label={t('circle.report.action')}
              onPress={onReport}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

// Negative margins align the icons of 44-point targets with the card's padding.
const styles = StyleSheet.create({
  card: { gap: 0 },
  header: { marginTop: -SPACING.xs, marginRight: -SPACING.md, marginBottom: SPACING.sm },
  footer: { marginBottom: -SPACING.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
