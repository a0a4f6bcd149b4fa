import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { useTopSheet } from './overlayStore';

/** Where sheets appear. While one is open, it has the back button and the screen reader. */
export function SheetHost({ children }: PropsWithChildren) {
  const topSheet = useTopSheet();

  useEffect(() => {
    if (!topSheet) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      void topSheet.requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [topSheet]);

  return (
    <BottomSheetModalProvider>
      <View
        aria-hidden={topSheet !== undefined}
        collapsable={false}
        className="flex-1 bg-background"
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
