import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';

const PAGE_SIZE = 200;

interface LongListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'ListFooterComponent'
> {
  items: readonly Item[];
  /** Identifies the search or filter. When it changes, the list returns to its top. */
  scrollKey?: string;
  /** Replaces the list while `items` is empty. */
  emptyState: ReactElement;
}

/**
 * A list of any length. FlashList lays out every item whenever its data changes, so it receives
 * only the pages that the user has scrolled to.
 */
export function LongList<Item>({
  items,
  scrollKey,
  emptyState,
  ...listProps
}: LongListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [paging, setPaging] = useState({ scrollKey, pageCount: 1 });
  if (paging.scrollKey !== scrollKey) setPaging({ scrollKey, pageCount: 1 });

  // A press on the selected tab scrolls its list to the top.
  useScrollToTop(listRef);

  const itemLimit = paging.pageCount * PAGE_SIZE;
  const pagedItems = useMemo(() => items.slice(0, itemLimit), [items, itemLimit]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  function addPage(): void {
    if (items.length > itemLimit) setPaging({ scrollKey, pageCount: paging.pageCount + 1 });
  }

  if (items.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={pagedItems}
      onEndReached={addPage}
      onEndReachedThreshold={2}
      // Otherwise a row that arrives at the top, as after Undo, stays hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of a toast.
  content: { paddingBottom: spacing.xxl * 2 + spacing.sm },
  emptyContent: { flexGrow: 1, paddingVertical: spacing.sm },
});
