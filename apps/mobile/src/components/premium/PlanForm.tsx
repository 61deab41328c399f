import type { Plan } from '@tidelle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PurchaseController } from '../../hooks/premium/usePurchase';
import { formatPricePerPeriod, formatSaving, getStoreName } from '../../i18n/premiumFormatters';
import { Button, Column, Text } from '../common';
import { PlanOption } from './PlanOption';

interface PlanFormProps {
  plans: readonly Plan[];
  defaultPlan: Plan;
  purchase: PurchaseController;
}

export function PlanForm({ plans, defaultPlan, purchase }: PlanFormProps) {
  const { t } = useTranslation();
  const [selectedPlanId, setSelectedPlanId] = useState(defaultPlan.id);
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? defaultPlan;
  const price = formatPricePerPeriod(selectedPlan);
  const isPurchasing = purchase.runningKind === 'purchase';

  return (
    <Column gap="md">
      <Column gap="sm" role="radiogroup" aria-label={t('premium.planChoice')}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingLabel={formatSaving(plan, plans)}
            selected={plan === selectedPlan}
            disabled={purchase.isBusy && plan !== selectedPlan}
            onSelect={() => setSelectedPlanId(plan.id)}
          />
        ))}
      </Column>
      <Button
        label={isPurchasing ? t('premium.purchasing') : t('premium.subscribe', { price })}
        loading={isPurchasing}
        disabled={purchase.isBusy}
        onPress={() => purchase.startOperation({ kind: 'purchase', planId: selectedPlan.id })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('premium.renewalTerms', { price, store: getStoreName() })}
      </Text>
    </Column>
  );
}
