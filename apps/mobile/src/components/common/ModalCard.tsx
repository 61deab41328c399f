import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import { useRuntime } from '../../runtime/RuntimeContext';
import { Card } from './Card';

interface ModalCardProps {
  label: string;
  onClose: () => void;
  /** Drawn above the card and the scrim. */
  overlay?: ReactNode;
  children: ReactNode;
}

/** A centered card over a scrim. */
export function ModalCard({ label, onClose, overlay, children }: ModalCardProps) {
  const styles = useStyles();
  // A native modal would appear above the lock screen.
  const isLocked = useStore(useRuntime().appLock.store, (state) => state.isLocked);
  return (
    <Modal
      visible={!isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <Card style={styles.card}>{children}</Card>
      </ScrollView>
      {overlay}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 380, padding: SPACING.xl, borderRadius: RADIUS.sheet },
}));
