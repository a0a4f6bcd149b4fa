import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { BOUNCE_MS } from '@/lib/logs/bounce';

const RaiseContext = createContext(() => {});

/**
 * Swallows every touch for half a second. Raise it when a tap changes what is under the finger, or
 * a bounce would log whichever tile or row turns up there.
 */
export const useTapShield = () => use(RaiseContext);

export function TapShieldProvider({ children }: PropsWithChildren) {
  const [raises, setRaises] = useState(0);

  useEffect(() => {
    if (raises === 0) return;
    const timer = setTimeout(() => setRaises(0), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [raises]);

  return (
    <RaiseContext value={() => setRaises((count) => count + 1)}>
      {children}
      {raises > 0 && (
        // On Android, a tile's gestures reach through a clear view that has none of its own.
        <GestureDetector gesture={Gesture.Tap()}>
          <View className="absolute inset-0" />
        </GestureDetector>
      )}
    </RaiseContext>
  );
}
