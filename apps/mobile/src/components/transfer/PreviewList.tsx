import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListGroup, ListRow, type ListRowProps } from '../common';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

interface PreviewListProps<Item> {
  title: string;
  items: readonly Item[];
  getRowProps: (item: Item) => ListRowProps;
}

/** Renders nothing without `items`. A file can have thousands, so they are revealed in pages. */
export function PreviewList<Item>({ title, items, getRowProps }: PreviewListProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const nextPageCount = Math.min(PAGE_ROW_COUNT, items.length - visibleCount);
  if (items.length === 0) return null;
  return (
    <ListGroup title={title}>
      {items.slice(0, visibleCount).map((item, index) => (
        <ListRow key={index} {...getRowProps(item)} />
      ))}
      {nextPageCount > 0 && (
        <Button
          compact
          variant="text"
          label={t('transfer.preview.showMore', { count: nextPageCount })}
          onPress={() => setVisibleCount(visibleCount + nextPageCount)}
        />
      )}
    </ListGroup>
  );
}
