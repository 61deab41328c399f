import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '../../constants/theme';
import { DialogContext, type DialogRequest } from '../../hooks/useDialog';
import { Button } from './Button';
import { Column } from './Layout';
import { ModalCard } from './ModalCard';
import { Text } from './Text';

function Dialog({ title, message, labels, isDestructive, onClose }: DialogRequest) {
  const primaryVariant = isDestructive ? 'danger' : 'primary';
  return (
    <ModalCard label={title} onClose={() => onClose(-1)}>
      <Text role="heading" variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      <Column gap="sm" style={{ marginTop: SPACING.sm }}>
        {labels.map((label, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 ? primaryVariant : 'secondary'}
            onPress={() => onClose(index)}
          />
        ))}
      </Column>
    </ModalCard>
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
