import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { sum } from '@/lib/collections';
import { ConfirmProvider } from './confirm';
import { OverlayContext, type OverlayState, useOverlayStore } from './overlayStore';

const CONFIG: HeroUINativeConfig = {
  devInfo: { stylingPrinciples: false },
  textProps: { maxFontSizeMultiplier: 2 },
  textInputProps: { maxFontSizeMultiplier: 2 },
  toast: {
    maxToasts: 1,
    disableFullWindowOverlay: true,
    contentWrapper: (toasts) => <ToastRoom>{toasts}</ToastRoom>,
  },
};

/** HeroUI, and what floats over the screens and their sheets: the toast, then a question. */
export function Overlays({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore<OverlayState>(() => ({ sheets: [], floors: {} })));
  return (
    <OverlayContext value={store}>
      <HeroUINativeProvider config={CONFIG}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </HeroUINativeProvider>
    </OverlayContext>
  );
}

function ToastRoom({ children }: PropsWithChildren) {
  const lift = useStore(useOverlayStore(), ({ floors }) => sum(Object.values(floors)));
  return (
    <View className="flex-1" style={{ marginBottom: lift }}>
      {children}
    </View>
  );
}
