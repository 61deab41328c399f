import type { Plan, PlanId } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { usePlans } from '../../hooks/premium/usePlans';
import type { PurchaseController } from '../../hooks/premium/usePurchase';
import { useDialog } from '../../hooks/useDialog';
import { formatPricePerPeriod, formatSaving, getStoreName } from '../../i18n/premiumFormatters';
import { Badge, ListRow } from '../common';

interface SwitchPlanRowProps {
  currentPlanId: PlanId | undefined;
  purchase: PurchaseController;
}

/** Renders nothing while the store offers no other plan. */
export function SwitchPlanRow({ currentPlanId, purchase }: SwitchPlanRowProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { data: plans = [] } = usePlans();
  const otherPlan = plans.find(({ id }) => id !== currentPlanId);
  if (!otherPlan) return null;

  async function confirmSwitch(plan: Plan) {
    const isConfirmed = await requestConfirmation({
      title: t(`premium.plans.${plan.id}.switch`),
      message: t('premium.subscription.switchMessage', {
        price: formatPricePerPeriod(plan),
        store: getStoreName(),
      }),
      confirmLabel: t('premium.subscription.switchConfirm'),
      cancelLabel: t('premium.subscription.switchDecline'),
    });
    if (isConfirmed)
      purchase.startOperation(
        { kind: 'switch', planId: plan.id },
        t('premium.subscription.switched'),
      );
  }

  const savingLabel = formatSaving(otherPlan, plans);
  return (
    <ListRow
      icon="swap-horizontal"
      label={t(`premium.plans.${otherPlan.id}.switch`)}
      description={
        purchase.runningKind === 'switch'
          ? t('premium.purchasing')
          : formatPricePerPeriod(otherPlan)
      }
      trailing={savingLabel && <Badge label={savingLabel} tone="fertile" />}
      disabled={purchase.isBusy}
      onPress={() => void confirmSwitch(otherPlan)}
    />
  );
}
