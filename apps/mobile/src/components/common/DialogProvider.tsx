import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { DialogContext, type DialogRequest } from '../../hooks/useDialog';
import { createStyles } from '../../hooks/useTheme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

function Dialog({ title, message, labels, isDestructive, onClose }: DialogRequest) {
  const styles = useStyles();
  const primaryVariant = isDestructive ? 'danger' : 'primary';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={() => onClose(-1)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <Card style={styles.card}>
          <Text role="heading" variant="subtitle" align="center">
            {title}
          </Text>
          <Text color="textMuted" align="center">
            {message}
          </Text>
          <Column gap="sm" style={styles.actions}>
            {labels.map((label, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? primaryVariant : 'secondary'}
                onPress={() => onClose(index)}
              />
            ))}
          </Column>
        </Card>
      </ScrollView>
    </Modal>
  );
}

/** Displays the requests of `useDialog` one at a time. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [[request], setRequests] = useState<DialogRequest[]>([]);
  const enqueueDialog = useCallback((newRequest: DialogRequest) => {
    Keyboard.dismiss();
    setRequests((requests) => [...requests, newRequest]);
  }, []);

  function handleClose(index: number) {
    setRequests((requests) => requests.filter((other) => other !== request));
    request?.onClose(index);
  }

  return (
    <DialogContext value={enqueueDialog}>
      {children}
      {request && <Dialog {...request} onClose={handleClose} />}
    </DialogContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  card: { width: '100%', maxWidth: 380, padding: SPACING.xl, borderRadius: RADIUS.sheet },
  actions: { marginTop: SPACING.sm },
}));
