import { createContext, useRef } from 'react';
import type { HostInstance, LayoutChangeEvent, ScrollView, View } from 'react-native';

/** Scrolls a view into sight in the page or sheet around the caller. */
export const ScrollIntoViewContext = createContext((_view: HostInstance | null) => {});

/** Scrolls a view to a third of the way down a scroll view, which has to be given the other three parts. */
export function useScrollIntoView<Scroller extends Pick<ScrollView, 'scrollTo'>>() {
  const scroller = useRef<Scroller>(null);
  const content = useRef<View>(null);
  const visibleHeight = useRef(0);

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    visibleHeight.current = nativeEvent.layout.height;
  }

  /** Does nothing for a view that is not part of the content. */
  function scrollIntoView(view: HostInstance | null) {
    if (!view || !content.current) return;
    view.measureLayout(content.current, (_left, top, _width, height) => {
      const roomAbove = Math.max(0, (visibleHeight.current - height) / 3);
      scroller.current?.scrollTo({ y: Math.max(0, top - roomAbove) });
    });
  }

  return { scroller, content, onLayout, scrollIntoView };
}
