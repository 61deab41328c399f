import { useMutation, useQuery } from '@tanstack/react-query';
import { listReportedPosts, moderatePost, type ModerationAction } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { showToast } from '../../services/feedback/toast';

const REPORTED_POSTS_KEY = ['circle', 'reportedPosts'];

export function useReportedPosts(listName: 'queue' | 'removed') {
  const { api } = useRuntime();
  const query = { removed: listName === 'removed' };
  return useQuery({
    queryKey: [...REPORTED_POSTS_KEY, query],
    queryFn: async () => (await listReportedPosts({ client: api, query })).data.posts,
    gcTime: 0,
  });
}

export function useModeratePost(postId: string) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (action: ModerationAction) =>
      moderatePost({ client: api, path: { id: postId }, body: { action } }),
    onSuccess: (_response, action) => showToast({ message: t(`circle.moderation.done.${action}`) }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: REPORTED_POSTS_KEY }),
  });
}
