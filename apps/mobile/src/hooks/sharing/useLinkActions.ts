import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useRuntime } from '../../runtime/RuntimeContext';

export function useLinkActions(url: string) {
  const { t } = useTranslation();
  const { linkSharer } = useRuntime();
  const shareMutation = useMutation({ mutationFn: () => linkSharer.shareLink(url) });
  const copyMutation = useMutation({
    mutationFn: () => linkSharer.copyLink(url),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(t('sharing.created.copied')),
  });
  return {
    shareLink: shareMutation.mutate,
    copyLink: copyMutation.mutate,
    isCopied: copyMutation.isSuccess,
  };
}
