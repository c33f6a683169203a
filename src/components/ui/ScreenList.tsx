import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';

import { useContentBottomPadding } from '@/hooks/useBottomInset';
import { GUTTER } from '@/theme/tokens';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top whenever this value changes. */
  scrollResetKey?: unknown;
}

/** The virtualized list of a `Screen` that has a list layout. */
export function ScreenList<Item>({
  scrollResetKey,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const paddingBottom = useContentBottomPadding();
  useScrollToTop(listRef);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      // By default the list follows the first visible item when a search or filter reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
