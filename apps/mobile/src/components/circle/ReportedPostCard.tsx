import type { ReportedPost } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { usePostAge } from '../../hooks/circle/usePostAge';
import { Badge, Card, Column, IconTile, Row, Text } from '../common';
import { GROUP_APPEARANCE } from './groups';
import { ModerationActions } from './ModerationActions';

export function ReportedPostCard({ post, isQueued }: { post: ReportedPost; isQueued: boolean }) {
  const { t } = useTranslation();
  const age = usePostAge(post.createdAt);
  return (
    <Card testID="post-card">
      <Row gap="md">
        <IconTile {...GROUP_APPEARANCE[post.group]} />
        <Column flex={1}>
          <Text weight={700}>{t(`circle.groups.${post.group}.name`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(post.isReply ? 'circle.moderation.replyAge' : 'circle.moderation.postAge', { age })}
          </Text>
        </Column>
        {post.isHidden ? (
          <Badge icon="eye-off" tone="danger" label={t('circle.moderation.hidden')} />
        ) : (
          <Badge icon="eye" tone="fertile" label={t('circle.moderation.visible')} />
        )}
      </Row>
      <Text>{post.body}</Text>
      <Column gap="xs">
        <Text variant="label" color="textMuted">
          {t('circle.moderation.reports', { count: post.reasons.length })}
        </Text>
        <Row wrap gap="xs">
          {[...new Set(post.reasons)].map((reason) => (
            <Badge
              key={reason}
              tone={reason === 'self_harm' ? 'danger' : 'warning'}
              label={t('circle.moderation.reasonCount', {
                reason: t(`circle.report.reasons.${reason}`),
                reportCount: post.reasons.filter((other) => other === reason).length,
              })}
            />
          ))}
        </Row>
      </Column>
      <ModerationActions post={post} isQueued={isQueued} />
    </Card>
  );
}
