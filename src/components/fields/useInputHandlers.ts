import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { FocusEvent } from 'react-native';
import { useRepeatable } from '../BounceGuard';

/** What every text input needs: a double tap selects a word, and a sheet rises for the keyboard. */
export function useInputHandlers() {
  // A sheet ignores the keyboard until it is told that one of its own inputs has the focus.
  const keyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  return {
    ...useRepeatable(),
    onFocus({ nativeEvent: { target } }: FocusEvent) {
      keyboard?.set({ ...keyboard.get(), target });
    },
  };
}
