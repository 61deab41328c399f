import type { Post } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import type { Composer } from '../../hooks/circle/useComposer';
import { useMembership } from '../../hooks/circle/useMembership';
import { useLocalValue } from '../../hooks/useLocalQuery';
import { createDraftValue, type PostTarget } from '../../services/circle/postDraft';
import { playHaptic } from '../../services/feedback/haptics';
import { QueryView, Sheet } from '../common';
import { ComposerForm } from './ComposerForm';
import { SuspensionBanner } from './SuspensionBanner';

interface ComposerSheetProps {
  composer: Composer;
  target: PostTarget;
  onPosted: (post: Post) => void;
}

export function ComposerSheet({ composer, target, onPosted }: ComposerSheetProps) {
  const { t } = useTranslation();
  const draftQuery = useLocalValue(createDraftValue(target));
  const suspendedUntil = useMembership().data?.suspendedUntil;
  const kind = target.parent ? 'reply' : 'post';

  function handlePosted(post: Post) {
    composer.closeSheet();
    playHaptic('success');
    onPosted(post);
  }

  return (
    <Sheet title={t(`circle.composer.${kind}.title`)} onClose={composer.closeSheet}>
      {suspendedUntil ? (
        <SuspensionBanner suspendedUntil={suspendedUntil} />
      ) : (
        <QueryView query={draftQuery} skeletonHeights={[160, 110, 50]}>
          {(storedDraft) => (
            <ComposerForm
              target={target}
              storedDraft={storedDraft}
              onPosted={handlePosted}
              onPremiumRequired={composer.openPaywall}
            />
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
