import {FlashList} from '@shopify/flash-list';
import {Fragment, type ReactElement} from 'react';

interface RowListProps<Item> {
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  headerElement: ReactElement;
  /** Fills the rest of the screen while there are no rows. */
  footerElement: ReactElement | null;
}

/** A screen's scrolling list. It adds no margin. */
export function RowList<Item extends {id: string}>({
  items,
  renderRow,
  headerElement,
  footerElement,
}: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={({id}) => id}
      // Rows are not recycled: the screen reader's focus, a swipe and a dial's angle belong to one place.
      maxItemsInRecyclePool={0}
      renderItem={({item}) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      )}
      // By default, the list scrolls along with its first visible row when the rows are sorted again.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{flexGrow: 1}}
      ListHeaderComponent={headerElement}
      ListFooterComponent={footerElement}
      ListFooterComponentStyle={{flexGrow: items.length === 0 ? 1 : 0}}
    />
  );
}
