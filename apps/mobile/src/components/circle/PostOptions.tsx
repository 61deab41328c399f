import type { Post } from '@tidelle/api-client';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../common';

interface PostOptionsProps {
  post: Post;
  onDelete: () => void;
  onReport: () => void;
  onBlock: () => void;
}

export function PostOptions({ post, onDelete, onReport, onBlock }: PostOptionsProps) {
  const { t } = useTranslation();
  const blockScope = post.authorName === null ? 'anonymous' : 'named';
  if (post.isMine)
    return (
      <ListGroup>
        <ListRow
          icon="trash"
          tone="danger"
          label={t('circle.deletion.action')}
          description={t('circle.deletion.description')}
          onPress={onDelete}
        />
      </ListGroup>
    );
  return (
    <ListGroup>
      <ListRow
        icon="flag"
        tone="warning"
        label={t('circle.report.action')}
        description={t('circle.report.description')}
        onPress={onReport}
      />
      <ListRow
        icon="ban"
        tone="danger"
        label={t(`circle.blocks.${blockScope}.action`, { name: post.authorName ?? '' })}
        description={t(`circle.blocks.${blockScope}.description`)}
        onPress={onBlock}
      />
    </ListGroup>
  );
}
