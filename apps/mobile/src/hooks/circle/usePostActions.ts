import { useMutation } from '@tanstack/react-query';
import {
  blockPostAuthor,
  deletePost,
  reportPost,
  type Post,
  type ReportReason,
} from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { invalidatePosts } from '../../services/circle/postCache';
import { showToast } from '../../services/feedback/toast';
import { useDialog } from '../useDialog';

export function usePostActions() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { requestConfirmation } = useDialog();
  const deletion = useMutation({
    mutationFn: (id: string) => deletePost({ client: api, path: { id } }),
    onSuccess: () => showToast({ message: t('circle.deletion.done') }),
    onSettled: () => invalidatePosts(queryClient),
  });
  const blocking = useMutation({
    mutationFn: (id: string) => blockPostAuthor({ client: api, path: { id } }),
    onSuccess: () => showToast({ message: t('circle.blocks.done') }),
    onSettled: () => invalidatePosts(queryClient),
  });

  async function confirmDeletion(post: Post) {
    const isConfirmed = await requestConfirmation({
      title: t('circle.deletion.title'),
      message: t('circle.deletion.message'),
      confirmLabel: t('circle.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(post.id);
  }

  async function confirmBlock({ id, authorName }: Post) {
    const scope = authorName === null ? 'anonymous' : 'named';
    const isConfirmed = await requestConfirmation({
      title: t(`circle.blocks.${scope}.title`, { name: authorName ?? '' }),
      message: t(`circle.blocks.${scope}.message`),
      confirmLabel: t('circle.blocks.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) blocking.mutate(id);
  }

  return { confirmDeletion, confirmBlock };
}

export function useReportPost(postId: string) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    mutationFn: (reason: ReportReason) =>
      reportPost({ client: api, path: { id: postId }, body: { reason } }),
    onSuccess() {
      showToast({ message: t('circle.report.done') });
      void invalidatePosts(queryClient);
    },
  });
}
