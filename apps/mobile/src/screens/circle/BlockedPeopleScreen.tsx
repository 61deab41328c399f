import { useTranslation } from 'react-i18next';

import { BlockRow } from '../../components/circle/BlockRow';
import {
  ListGroup,
  QueryView,
  Screen,
  ScreenHeader,
  StateView,
  Text,
} from '../../components/common';
import { useBlocks } from '../../hooks/circle/useBlocks';

export function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const query = useBlocks();
  return (
    <Screen header={<ScreenHeader title={t('circle.blocks.title')} />} onRefresh={query.refetch}>
      <QueryView query={query} skeletonHeights={[140]}>
        {(blocks) =>
          blocks.length === 0 ? (
            <StateView
              icon="people"
              title={t('circle.blocks.emptyTitle')}
              message={t('circle.blocks.emptyMessage')}
            />
          ) : (
            <>
              <ListGroup>
                {blocks.map((block) => (
                  <BlockRow key={block.id} block={block} />
                ))}
              </ListGroup>
              <Text variant="caption" color="textMuted" align="center">
                {t('circle.blocks.note')}
              </Text>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
