import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '../../runtime/RuntimeContext';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The permission is checked again on foreground, after a visit to the system settings. */
export function useNotificationPermission() {
  const { notifier, queryClient } = useRuntime();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifier.permission('check'),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => notifier.permission('request'),
    onSuccess: (result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result),
  });
  return { permission, requestPermission };
}
