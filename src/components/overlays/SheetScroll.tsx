import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { type LayoutChangeEvent, TextInput, View } from 'react-native';
import { ScrollIntoViewContext, useScrollIntoView } from '../useScrollIntoView';

/**
 * A sheet's content. A tall sheet cannot rise above the keyboard, so it gets shorter instead, and
 * the focused field has to be scrolled into what is left.
 */
export function SheetScroll({ children }: PropsWithChildren) {
  const { scroller, content, onLayout, scrollIntoView } =
    useScrollIntoView<BottomSheetScrollViewMethods>();

  function keepFieldInView(event: LayoutChangeEvent) {
    onLayout(event);
    scrollIntoView(TextInput.State.currentlyFocusedInput());
  }

  return (
    <BottomSheetScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={keepFieldInView}
    >
      <View ref={content} collapsable={false}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </BottomSheetScrollView>
  );
}
