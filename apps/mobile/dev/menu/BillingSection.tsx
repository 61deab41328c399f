import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { Chip, Row, Text } from '../../src/components/common';
import { useSession } from '../../src/hooks/auth/useSession';
import { useSubscription } from '../../src/hooks/premium/useSubscription';
import { useSubscriptionRefresh } from '../../src/hooks/premium/useSubscriptionRefresh';
import { useRuntime } from '../../src/runtime/RuntimeContext';
import { BILLING_MODES, FakeBilling, STORE_EVENTS, type BillingMode } from '../FakeBilling';

export function BillingSection() {
  const { billing } = useRuntime();
  const { account } = useSession();
  if (!(billing instanceof FakeBilling) || !account) return null;
  return (
    <>
      <ModeChips billing={billing} />
      <StoreActionChips billing={billing} userId={account.id} />
    </>
  );
}

function ModeChips({ billing }: { billing: FakeBilling }) {
  const [selectedMode, setSelectedMode] = useState(billing.getMode());

  function selectMode(mode: BillingMode) {
    billing.setMode(mode);
    setSelectedMode(mode);
  }

  return (
    <>
      <Text variant="label" color="textMuted">
        Purchase result
      </Text>
      <Row wrap>
        {BILLING_MODES.map((mode) => (
          <Chip
            key={mode}
            role="radio"
            label={mode}
            selected={mode === selectedMode}
            onPress={() => selectMode(mode)}
          />
        ))}
      </Row>
    </>
  );
}

function StoreActionChips({ billing, userId }: { billing: FakeBilling; userId: string }) {
  const subscription = useSubscription();
  const { incompletePurchase, refetch } = useSubscriptionRefresh();
  const storeAction = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
    onSuccess: () => refetch(),
  });

  // A seeded purchase belongs to the store account whose id is the user's id.
  async function selectSeededStoreAccount() {
    await billing.setStoreAccount(userId);
    await billing.restore();
  }

  const renderAction = (label: string, action: () => Promise<void>) => (
    <Chip key={label} label={label} onPress={() => storeAction.mutate(action)} />
  );

  return (
    <>
      <Text variant="label" color="textMuted">
        Subscription: {incompletePurchase ?? subscription?.status}
      </Text>
      <Row wrap>
        {renderAction('seeded store account', selectSeededStoreAccount)}
        {renderAction('new store account', () => billing.setStoreAccount(randomUUID()))}
        {incompletePurchase === 'pending'
          ? [
              renderAction('approve', () => billing.approvePendingPurchase()),
              renderAction('decline', () => billing.clearPendingPurchase()),
            ]
          : STORE_EVENTS.map((event) => renderAction(event, () => billing.sendStoreEvent(event)))}
      </Row>
    </>
  );
}
