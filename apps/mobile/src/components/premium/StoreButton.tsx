import { useMutation } from '@tanstack/react-query';

import { openStoreSubscriptions } from '../../services/billing/appStore';
import { Button } from '../common';

/** Opens the store's subscription settings. */
export function StoreButton({ label }: { label: string }) {
  const openStore = useMutation({ mutationFn: openStoreSubscriptions });
  return <Button grow icon="open-outline" label={label} onPress={openStore.mutate} />;
}
