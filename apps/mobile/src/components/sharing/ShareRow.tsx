import type { Share } from '@tidelle/api-client';
import { toLocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useRevokeShare } from '../../hooks/sharing/useShares';
import { useDialog } from '../../hooks/useDialog';
import { formatDate } from '../../i18n/formatters';
import { ListRow, Text, Touchable } from '../common';

interface ShareRowProps {
  share: Share;
  isPaused: boolean;
}

export function ShareRow({ share, isPaused }: ShareRowProps) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const revocation = useRevokeShare(share);
  const { label } = share;
  const date = formatDate(toLocalDate(new Date(share.createdAt)), 'shortDayMonthYear');

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: t('sharing.revoke.title'),
      message: t('sharing.revoke.message', { label }),
      confirmLabel: t('sharing.revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate();
  }

  return (
    <ListRow
      icon={isPaused ? 'pause' : 'link'}
      tone={isPaused ? 'warning' : 'menstruation'}
      label={label}
      description={t('sharing.list.createdOn', { date })}
      trailing={
        <Touchable
          aria-label={t('sharing.revoke.label', { label })}
          disabled={revocation.isPending}
          onPress={() => void confirmRevocation()}
          style={styles.action}
        >
          <Text variant="label" weight={700} color="danger" maxFontSizeMultiplier={1.4}>
            {t('sharing.revoke.action')}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
