import { useMutation } from '@tanstack/react-query';
import { createPost, type Post } from '@tidelle/api-client';
import { sanitizeText, validateText } from '@tidelle/core';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessages';
import { formatDuration } from '../../i18n/formatters';
import { saveLocalValue } from '../../runtime/localQuery';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getApiError } from '../../services/api/apiError';
import { invalidatePosts } from '../../services/circle/postCache';
import {
  createDraftValue,
  getAnonymityLock,
  MAX_POST_LENGTH,
  type PostDraft,
  type PostTarget,
} from '../../services/circle/postDraft';
import { useCountdown } from '../useCountdown';
import { useSaveLocalValue } from '../useLocalQuery';
import { MEMBERSHIP_KEY } from './useMembership';

function useCreatePost(target: PostTarget) {
  const runtime = useRuntime();
  return useMutation({
    meta: { hasInlineError: true },
    async mutationFn(draft: PostDraft) {
      const body = { ...draft, group: target.group, parentId: target.parent?.id };
      return (await createPost({ client: runtime.api, body })).data;
    },
    async onSuccess() {
      await saveLocalValue(runtime, createDraftValue(target), null);
      await invalidatePosts(runtime.queryClient);
    },
    async onError(error) {
      if (getApiError(error).code === 'circle_suspended')
        await runtime.queryClient.invalidateQueries({ queryKey: MEMBERSHIP_KEY });
    },
  });
}

/** The composer's state. Every edit is stored on the device until the post is accepted. */
export function usePostForm(target: PostTarget, storedDraft: PostDraft | null) {
  const { t } = useTranslation();
  const { mutate: saveDraft } = useSaveLocalValue(createDraftValue(target));
  const creation = useCreatePost(target);
  const { remainingSeconds, startCountdown } = useCountdown();
  const [wasValidated, setWasValidated] = useState(false);
  const [draft, setDraft] = useState(
    () => storedDraft ?? { body: '', isAnonymous: false, idempotencyKey: randomUUID() },
  );
  const anonymityLock = getAnonymityLock(target);
  const isAnonymous = anonymityLock !== null || draft.isAnonymous;
  const validationError = validateText(draft.body, MAX_POST_LENGTH);

  function updateDraft(changes: Partial<PostDraft>) {
    const newDraft = { ...draft, ...changes, idempotencyKey: randomUUID() };
    setDraft(newDraft);
    if (creation.isError) creation.reset();
    saveDraft(newDraft);
  }

  function validateDraft(): boolean {
    setWasValidated(true);
    return validationError === null;
  }

  function submitDraft(onPosted: (post: Post) => void) {
    creation.mutate(
      { ...draft, body: sanitizeText(draft.body), isAnonymous },
      {
        onSuccess: onPosted,
        onError: (error) => startCountdown(getApiError(error).retryAfterSeconds ?? 0),
      },
    );
  }

  function getFormError(): string | null {
    if (validationError === 'too_long') return t('errors.tooLong', { limit: MAX_POST_LENGTH });
    if (validationError === 'empty' && wasValidated) return t('circle.composer.required');
    if (remainingSeconds > 0)
      return t('circle.composer.rateLimited', { duration: formatDuration(remainingSeconds) });
    const { error } = creation;
    return error && getApiError(error).code !== 'rate_limited' ? getErrorMessage(error) : null;
  }

  return {
    body: draft.body,
    isAnonymous,
    anonymityLock,
    errorMessage: getFormError(),
    isRateLimited: remainingSeconds > 0,
    isSubmitting: creation.isPending,
    updateDraft,
    validateDraft,
    submitDraft,
  } as const;
}
