import type { Post } from '@tidelle/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useSession } from '../../hooks/auth/useSession';
import { usePostForm } from '../../hooks/circle/usePostForm';
import { useIsPremium } from '../../hooks/premium/useIsPremium';
import { MAX_POST_LENGTH, type PostDraft, type PostTarget } from '../../services/circle/postDraft';
import { Button, ListGroup, Row, SwitchRow, Text, TextField } from '../common';
import { DisplayNameForm } from '../settings/DisplayNameForm';
import { Avatar } from './Avatar';

interface ComposerFormProps {
  target: PostTarget;
  storedDraft: PostDraft | null;
  onPosted: (post: Post) => void;
  onPremiumRequired: () => void;
}

export function ComposerForm({
  target,
  storedDraft,
  onPosted,
  onPremiumRequired,
}: ComposerFormProps) {
  const { t } = useTranslation();
  const form = usePostForm(target, storedDraft);
  const isPremium = useIsPremium();
  const displayName = useSession().account?.displayName ?? null;
  const [isChoosingName, setIsChoosingName] = useState(false);
  const kind = target.parent ? 'reply' : 'post';
  const authorName = form.isAnonymous ? null : displayName;
  const isNameMissing = !form.isAnonymous && displayName === null;

  function handleSubmit() {
    if (isNameMissing) setIsChoosingName(true);
    else if (form.validateDraft()) form.submitDraft(onPosted);
  }

  if (isChoosingName)
    return (
      <>
        <DisplayNameForm onSaved={() => setIsChoosingName(false)} />
        <Button variant="text" label={t('common.back')} onPress={() => setIsChoosingName(false)} />
      </>
    );

  return (
    <>
      <TextField
        inSheet
        multiline
        label={t(`circle.composer.${kind}.label`)}
        placeholder={t('circle.composer.placeholder')}
        characterLimit={MAX_POST_LENGTH}
        value={form.body}
        error={form.errorMessage}
        readOnly={form.isSubmitting}
        onChangeText={(body) => form.updateDraft({ body })}
        style={styles.input}
      />
      <ListGroup>
        <SwitchRow
          label={t('circle.composer.anonymous')}
          description={
            form.anonymityLock
              ? t(`circle.composer.anonymityLocks.${form.anonymityLock}`)
              : undefined
          }
          value={form.isAnonymous}
          disabled={form.anonymityLock !== null || form.isSubmitting}
          onChange={(isAnonymous) => form.updateDraft({ isAnonymous })}
        />
        <Row gap="md" style={styles.appearance}>
          {!isNameMissing && <Avatar name={authorName} />}
          <Text variant="label" color="textMuted">
            {isNameMissing
              ? t('circle.composer.nameMissing')
              : t('circle.composer.appearsAs', { name: authorName ?? t('circle.post.anonymous') })}
          </Text>
        </Row>
      </ListGroup>
      {isPremium ? (
        <Button
          label={
            isNameMissing ? t('circle.composer.chooseName') : t(`circle.composer.${kind}.submit`)
          }
          loading={form.isSubmitting}
          disabled={form.isRateLimited}
          onPress={handleSubmit}
        />
      ) : (
        <>
          <Text variant="caption" color="textMuted" align="center">
            {t('circle.composer.premiumNote')}
          </Text>
          <Button icon="sparkles" label={t('circle.composer.unlock')} onPress={onPremiumRequired} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 132, maxHeight: 200 },
  appearance: { paddingBottom: SPACING.sm },
});
