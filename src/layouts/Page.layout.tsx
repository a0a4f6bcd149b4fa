import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import { ScrollIntoViewContext, useScrollIntoView } from '@/components/useScrollIntoView';
import { Header, type HeaderProps } from './Header';

/** Room between a focused field and the keyboard, for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 128;

interface PageProps extends PropsWithChildren<HeaderProps> {
  /** Stays in view at the bottom, and rides on the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the page and scrolls by itself, such as a long list. */
  scrolls?: boolean;
}

/** The one page: a header, then cards stacked 16 apart. */
export function Page({ footer, scrolls = true, children, ...header }: PageProps) {
  // Inside the tabs this is 0, because the tab bar has the inset.
  const { bottom } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: footer ? 0 : bottom }}>
      <Header {...header} />
      {scrolls ? (
        <PageScroll>{children}</PageScroll>
      ) : (
        <KeyboardAvoidingView automaticOffset behavior="padding" style={{ flex: 1 }}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View className="rounded-t-3xl bg-surface" style={{ paddingBottom: bottom }}>
            <ToastFloor className="gap-2 p-4">{footer}</ToastFloor>
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** The room at its end lets the last card scroll clear of a toast. */
function PageScroll({ children }: PropsWithChildren) {
  const { scroller, content, onLayout, scrollIntoView } =
    useScrollIntoView<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      onLayout={onLayout}
    >
      <View ref={content} collapsable={false} className="grow gap-4 p-4 pb-24">
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
