import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';

export interface DialogRequest {
  title: string;
  message: string;
  /** The first label is the primary button. */
  labels: string[];
  isDestructive?: boolean;
  /** Receives the index of the chosen label, or -1 after a dismissal. */
  onClose: (index: number) => void;
}

type DialogContent = Pick<DialogRequest, 'title' | 'message' | 'isDestructive'>;

export const DialogContext = createContext<(request: DialogRequest) => void>(() => {
  throw new Error('useDialog requires a DialogProvider');
});

export function useDialog() {
  const { t } = useTranslation();
  const enqueueDialog = use(DialogContext);

  /** Resolves to the chosen value, or to `undefined` after a dismissal. */
  function requestChoice<const Value>({
    choices,
    ...content
  }: DialogContent & { choices: { label: string; value: Value }[] }) {
    return new Promise<Value | undefined>((resolve) => {
      enqueueDialog({
        ...content,
        labels: choices.map(({ label }) => label),
        onClose: (index) => resolve(choices[index]?.value),
      });
    });
  }

  async function requestConfirmation({
    confirmLabel,
    cancelLabel = t('common.cancel'),
    ...content
  }: DialogContent & { confirmLabel: string; cancelLabel?: string }) {
    const choices = [
      { label: confirmLabel, value: true },
      { label: cancelLabel, value: false },
    ];
    return (await requestChoice({ ...content, choices })) ?? false;
  }

  return { requestChoice, requestConfirmation };
}
