import { calculateMonthlyPriceMicros, type Plan } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { formatPrice, formatPricePerPeriod } from '../../i18n/premiumFormatters';
import { playHaptic } from '../../services/feedback/haptics';
import { Badge, Column, Icon, Row, Text, Touchable } from '../common';

interface PlanOptionProps {
  plan: Plan;
  savingLabel: string | undefined;
  selected: boolean;
  disabled: boolean;
  onSelect: () => void;
}

export function PlanOption({ plan, savingLabel, selected, disabled, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = t(`premium.plans.${plan.id}.name`);
  const monthlyPrice = formatPrice(calculateMonthlyPriceMicros(plan), plan.currencyCode);

  function handlePress() {
    playHaptic('selection');
    onSelect();
  }

  return (
    <Touchable
      role="radio"
      aria-label={[name, formatPricePerPeriod(plan), savingLabel].filter(Boolean).join(', ')}
      aria-checked={selected}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.option, selected && styles.selected]}
    >
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={selected ? 'primary' : 'textMuted'}
      />
      <Column flex={1}>
        <Row wrap gap="xs">
          <Text weight={700}>{name}</Text>
          {savingLabel !== undefined && <Badge label={savingLabel} tone="fertile" />}
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`premium.plans.${plan.id}.billing`, { monthlyPrice })}
        </Text>
      </Column>
      <Text variant="subtitle" maxFontSizeMultiplier={1.5}>
        {formatPrice(plan.priceMicros, plan.currencyCode)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
}));
