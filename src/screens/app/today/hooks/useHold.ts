import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createStore } from 'zustand/vanilla';

/** A hold's gesture, and whether the press that is ending was that hold, and so no tap. */
export function useHold(onHold: () => void, testId: string) {
  const [isHeld] = useState(() => createStore(() => false));

  function start() {
    isHeld.setState(true);
    onHold();
  }

  function end() {
    setTimeout(() => isHeld.setState(false));
  }

  return {
    gesture: Gesture.LongPress().runOnJS(true).onStart(start).onFinalize(end).withTestId(testId),
    wasHold: isHeld.getState,
  };
}
