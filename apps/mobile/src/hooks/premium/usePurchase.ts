import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { PlanId } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { premium } from '../../i18n/en';
import { getStoreName } from '../../i18n/premiumFormatters';
import { useRuntime } from '../../runtime/RuntimeContext';
import {
  purchasePlan,
  restorePurchase,
  switchPlan,
  type PurchaseOutcome,
} from '../../services/billing/purchaseOperations';
import { playHaptic } from '../../services/feedback/haptics';
import { showToast } from '../../services/feedback/toast';
import { useDialog } from '../useDialog';

type PurchaseOperation = { kind: 'purchase' | 'switch'; planId: PlanId } | { kind: 'restore' };

const PURCHASE_MUTATION = { mutationKey: ['purchase'] };

export type PurchaseController = ReturnType<typeof usePurchase>;

function isFailure(outcome: PurchaseOutcome): outcome is keyof typeof premium.failures {
  return outcome in premium.failures;
}

/** Runs at most one store operation at a time across all screens. */
export function usePurchase() {
  const { t } = useTranslation();
  const { requestChoice } = useDialog();
  const runtime = useRuntime();
  const mutation = useMutation({
    ...PURCHASE_MUTATION,
    mutationFn(operation: PurchaseOperation) {
      switch (operation.kind) {
        case 'purchase':
          return purchasePlan(runtime, operation.planId);
        case 'switch':
          return switchPlan(runtime, operation.planId);
        case 'restore':
          return restorePurchase(runtime);
      }
    },
    onSuccess: reportFailure,
  });

  function reportFailure(outcome: PurchaseOutcome) {
    if (!isFailure(outcome)) return;
    void requestChoice({
      title: t(`premium.failures.${outcome}.title`),
      message: t(`premium.failures.${outcome}.message`, { store: getStoreName() }),
      choices: [{ label: t('premium.acknowledge'), value: true }],
    });
  }

  /** `successMessage` is shown as a toast. */
  function startOperation(operation: PurchaseOperation, successMessage?: string) {
    // The second tap of a double tap can arrive before the button renders as disabled.
    if (runtime.queryClient.isMutating(PURCHASE_MUTATION) > 0) return;
    mutation.mutate(operation, {
      onSuccess(outcome) {
        if (outcome !== 'purchased' && outcome !== 'restored') return;
        playHaptic('success');
        if (successMessage !== undefined) showToast({ message: successMessage });
      },
    });
  }

  return {
    startOperation,
    isBusy: useIsMutating(PURCHASE_MUTATION) > 0,
    runningKind: mutation.isPending ? mutation.variables.kind : undefined,
    outcome: mutation.data,
  };
}
