import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useAppLockState, useUnlockApp } from '../../hooks/appLock/useAppLock';
import { Button, Card, Column, FieldError, Text } from '../common';

export function UnlockCard() {
  const { t } = useTranslation();
  const { isForeground } = useAppLockState();
  const { mutate: unlockApp, data: result, isError, isPending } = useUnlockApp();
  const hasPrompted = useRef(false);

  useEffect(() => {
    // Closing the prompt foregrounds the app again, so it opens by itself only once per lock.
    if (!isForeground || hasPrompted.current) return;
    hasPrompted.current = true;
    unlockApp();
  }, [isForeground, unlockApp]);

  return (
    <Card style={styles.card}>
      <Column gap="xs">
        <Text role="heading" variant="subtitle" align="center">
          {t('appLock.lockedTitle')}
        </Text>
        <Text color="textMuted" align="center">
          {t('appLock.lockedMessage')}
        </Text>
      </Column>
      <FieldError message={isError || result === 'failed' ? t('appLock.failed') : null} />
      <Button
        icon="lock-open"
        label={t('appLock.unlock')}
        loading={isPending}
        onPress={unlockApp}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADIUS.sheet, borderWidth: 0 },
});
