import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';

/** Asks before leaving a changed form. The returned function leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const isBypassed = useRef(false);

  async function confirmRemoval(action: NavigationAction) {
    const isConfirmed =
      isBypassed.current ||
      (await requestConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.dispatch(action);
  }

  usePreventRemove(hasChanges, ({ data }) => void confirmRemoval(data.action));

  return () => {
    isBypassed.current = true;
    navigation.goBack();
  };
}
