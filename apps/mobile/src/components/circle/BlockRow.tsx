import type { Block } from '@tidelle/api-client';
import { toLocalDate } from '@tidelle/core';
import { useTranslation } from 'react-i18next';

import { useDeleteBlock } from '../../hooks/circle/useBlocks';
import { formatDate } from '../../i18n/formatters';
import { Button, ListRow } from '../common';

export function BlockRow({ block }: { block: Block }) {
  const { t } = useTranslation();
  const deletion = useDeleteBlock();
  return (
    <ListRow
      icon={block.authorName === null ? 'eye-off' : 'person'}
      label={block.authorName ?? t('circle.blocks.anonymousAuthor')}
      description={t('circle.blocks.origin', {
        group: t(`circle.groups.${block.group}.name`),
        date: formatDate(toLocalDate(new Date(block.createdAt)), 'shortDayMonth'),
      })}
      trailing={
        <Button
          compact
          variant="secondary"
          label={t('circle.blocks.unblock')}
          disabled={deletion.isPending}
          onPress={() => deletion.mutate(block.id)}
        />
      }
    />
  );
}
