import type { ShareList } from '@tidelle/api-client';
import { MAX_SHARE_COUNT } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useIsPremium } from '../../hooks/premium/useIsPremium';
import { usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { Button, Column, Text } from '../common';

interface ShareFooterProps {
  shareList: ShareList;
  onCreate: () => void;
  onRenewed: () => void;
}

export function ShareFooter({ shareList, onCreate, onRenewed }: ShareFooterProps) {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const shareCount = shareList.shares.length;
  const isAtLimit = shareCount >= MAX_SHARE_COUNT;

  if (shareCount > 0 && shareList.revokesAt !== null) {
    return (
      <Button
        icon="star"
        label={t('sharing.paused.renew')}
        onPress={() => requirePremium('sharing', onRenewed)}
      />
    );
  }
  return (
    <Column gap="sm">
      {(isAtLimit || !isPremium) && (
        <Text variant="caption" color="textMuted" align="center">
          {isAtLimit
            ? t('sharing.limitNote', { limit: MAX_SHARE_COUNT })
            : t('sharing.premiumNote')}
        </Text>
      )}
      <Button
        icon={isPremium ? 'add' : 'lock-closed'}
        label={t('sharing.create.open')}
        disabled={isAtLimit}
        onPress={() => requirePremium('sharing', onCreate)}
      />
    </Column>
  );
}
