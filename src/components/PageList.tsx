import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type RefAttributes, useImperativeHandle, useRef } from 'react';

export interface PageListHandle {
  scrollToTop(): void;
}

/** A page's long list, of which only the rows in view are mounted. Its end scrolls clear of a toast. */
export function PageList<Row>({
  ref,
  ...props
}: FlashListProps<Row> & RefAttributes<PageListHandle>) {
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  useImperativeHandle(ref, () => ({ scrollToTop: () => list.current?.scrollToTop() }));

  return (
    <FlashList
      ref={list}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a new row would arrive out of sight, above the one that was first.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 96 }}
      {...props}
    />
  );
}
