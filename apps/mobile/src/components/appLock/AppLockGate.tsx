import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLockState } from '../../hooks/appLock/useAppLock';
import { useAppLockLifecycle } from '../../hooks/appLock/useAppLockLifecycle';
import { PrivacyCover } from './PrivacyCover';
import { UnlockCard } from './UnlockCard';
import { WindowOverlay } from './WindowOverlay';

/** Covers `children` without unmounting them, so open forms keep their state. */
export function AppLockGate({ children }: { children: ReactNode }) {
  useAppLockLifecycle();
  const { settings, isLocked, isForeground } = useAppLockState();
  const isCovered = isLocked || (settings.isEnabled && !isForeground);
  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.content, isCovered && styles.hidden]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <PrivacyCover>{isLocked && <UnlockCard />}</PrivacyCover>
        </WindowOverlay>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { opacity: 0 } });
