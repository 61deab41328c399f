import type { ModerationAction, ReportedPost } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useModeratePost } from '../../hooks/circle/useModeration';
import { useDialog } from '../../hooks/useDialog';
import { Button, Row } from '../common';

interface ModerationActionsProps {
  post: ReportedPost;
  /** False for a post that a moderator has already hidden. */
  isQueued: boolean;
}

export function ModerationActions({ post, isQueued }: ModerationActionsProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const moderation = useModeratePost(post.id);
  const labels = t('circle.moderation', { returnObjects: true });

  function getButtonProps(action: ModerationAction) {
    const { isPending, variables } = moderation;
    return {
      compact: true,
      grow: true,
      disabled: isPending,
      loading: isPending && variables === action,
    };
  }

  async function confirmSuspension() {
    const isConfirmed = await requestConfirmation({
      title: labels.suspendTitle,
      message: labels.suspendMessage,
      confirmLabel: labels.confirmSuspension,
      isDestructive: true,
    });
    if (isConfirmed) moderation.mutate('suspend');
  }

  return (
    <Row wrap>
      <Button
        {...getButtonProps('restore')}
        variant="secondary"
        icon="checkmark-circle"
        iconColor="fertile"
        label={post.isHidden ? labels.restore : labels.keepVisible}
        onPress={() => moderation.mutate('restore')}
      />
      {isQueued && (
        <Button
          {...getButtonProps('hide')}
          variant="secondary"
          icon="eye-off"
          iconColor="danger"
          label={post.isHidden ? labels.keepHidden : labels.hide}
          onPress={() => moderation.mutate('hide')}
        />
      )}
      <Button
        {...getButtonProps('suspend')}
        variant="dangerText"
        label={labels.suspend}
        onPress={() => void confirmSuspension()}
      />
    </Row>
  );
}
