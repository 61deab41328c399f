import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';
import { createShare, listShares, revokeShare, type Client, type Share } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../runtime/RuntimeContext';
import { playHaptic } from '../../services/feedback/haptics';
import { showToast } from '../../services/feedback/toast';
import { readShareSnapshot } from '../../services/sharing/shareSnapshot';

export function createShareListQuery(api: Client) {
  return queryOptions({
    queryKey: ['shares'],
    queryFn: async () => (await listShares({ client: api })).data,
  });
}

export function useShareList() {
  return useQuery(createShareListQuery(useRuntime().api));
}

export function useCreateShare() {
  const { api, clock, database, queryClient, sync } = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(label: string) {
      await sync.runSync();
      const { snapshot } = await database.read((queries) =>
        readShareSnapshot(queries, clock.getTimeZone()),
      );
      return (await createShare({ client: api, body: { label, snapshot } })).data;
    },
    onSuccess: () => playHaptic('success'),
    // A request that failed can still have created a link, so the list is always refetched.
    onSettled: () => void queryClient.invalidateQueries(createShareListQuery(api)),
  });
}

export function useRevokeShare({ id }: Share) {
  const { t } = useTranslation();
  const { api, queryClient } = useRuntime();
  const { queryKey } = createShareListQuery(api);
  return useMutation({
    mutationFn: () => revokeShare({ client: api, path: { id } }),
    async onSuccess() {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(
        queryKey,
        (list) => list && { ...list, shares: list.shares.filter((share) => share.id !== id) },
      );
      showToast({ message: t('sharing.revoke.done') });
    },
  });
}
