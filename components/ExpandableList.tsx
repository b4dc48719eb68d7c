import { type ReactNode, useState } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';

import { Button } from './Button';

type Props<Item> = {
  items: Item[];
  collapsedCount?: number;
  renderItem: (item: Item, index: number) => ReactNode;
};

const PAGE_SIZE = 20;

/** The first few items of a list inside a card, and a button that reveals a page more. */
export function ExpandableList<Item>({
  items,
  collapsedCount = 3,
  renderItem,
}: Props<Item>): ReactNode {
  const { t } = useLocalization();
  const [visibleCount, setVisibleCount] = useState(collapsedCount);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="neutral"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
