import { createContext, type PropsWithChildren, use, useRef } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';
import { isBounce, isSameSpot, type TouchPoint } from '@/lib/logs/bounce';

const ForgetTapContext = createContext(() => {});

/**
 * Takes a second touch at the same spot within half a second for itself, so that it reaches neither
 * the same control nor whatever has appeared in its place.
 */
export function BounceGuard({ children }: PropsWithChildren) {
  const lastTap = useRef<TouchPoint | null>(null);

  function forgetTap() {
    lastTap.current = null;
  }

  function takeIfBounce({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    const touch = { pageX, pageY, timestamp };
    const last = lastTap.current;
    if (last && isBounce(touch.timestamp, last.timestamp) && isSameSpot(touch, last)) return true;
    lastTap.current = touch;
    return false;
  }

  function forgetIfDragged({ nativeEvent }: GestureResponderEvent) {
    if (lastTap.current && !isSameSpot(nativeEvent, lastTap.current)) forgetTap();
    return false;
  }

  return (
    <ForgetTapContext value={forgetTap}>
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={takeIfBounce}
        onMoveShouldSetResponderCapture={forgetIfDragged}
        onTouchCancel={forgetTap}
      >
        {children}
      </View>
    </ForgetTapContext>
  );
}

/** A view whose controls can be tapped as fast as the user likes. */
export function Repeatable(props: ViewProps) {
  return <View {...useRepeatable()} {...props} />;
}

/** The props that make any view repeatable. */
export function useRepeatable() {
  const forgetTap = use(ForgetTapContext);
  return {
    onStartShouldSetResponderCapture() {
      forgetTap();
      return false;
    },
  };
}
