import { useMutation, useQuery } from '@tanstack/react-query';
import { deleteBlock, listBlocks } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { invalidatePosts } from '../../services/circle/postCache';
import { showToast } from '../../services/feedback/toast';

const BLOCKS_KEY = ['circle', 'blocks'];

export function useBlocks() {
  const { api } = useRuntime();
  return useQuery({
    queryKey: BLOCKS_KEY,
    queryFn: async () => (await listBlocks({ client: api })).data.blocks,
    gcTime: 0,
  });
}

export function useDeleteBlock() {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (id: string) => deleteBlock({ client: api, path: { id } }),
    onSuccess() {
      showToast({ message: t('circle.blocks.unblocked') });
      void invalidatePosts(queryClient);
      return queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
    },
  });
}
