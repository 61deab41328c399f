import type { CreatedShare } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { useLinkActions } from '../../hooks/sharing/useLinkActions';
import { Button, Card, IconTile, Row, Text } from '../common';

export function CreatedLink({ share, url }: CreatedShare) {
  const { t } = useTranslation();
  const { copyLink, shareLink, isCopied } = useLinkActions(url);
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="link" tone="menstruation" />
          <Text weight={700}>{share.label}</Text>
        </Row>
        <Text selectable variant="label" color="primary">
          {url}
        </Text>
      </Card>
      <Text color="textMuted">{t('sharing.created.warning')}</Text>
      <Row gap="md" wrap>
        <Button
          grow
          variant="secondary"
          icon={isCopied ? 'checkmark-circle' : 'copy-outline'}
          iconColor={isCopied ? 'fertile' : 'text'}
          label={t(isCopied ? 'sharing.created.copied' : 'sharing.created.copy')}
          onPress={copyLink}
        />
        <Button grow icon="share-outline" label={t('sharing.created.share')} onPress={shareLink} />
      </Row>
    </>
  );
}
