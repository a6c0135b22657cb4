import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column } from './Stack';

const PAGE_SIZE = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Returns an element with a key. */
  renderRow: (item: Item, index: number) => ReactElement;
}

/** Rows inside a scrolling page, where a virtualized list cannot nest. A button reveals each further page. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Column gap="none">
      {items.slice(0, visibleCount).map(renderRow)}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={t('showMore', { total: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
