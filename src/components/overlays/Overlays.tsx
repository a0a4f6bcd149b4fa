import { type HeroUINativeConfig, HeroUINativeProvider } from 'heroui-native/provider';
import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { ConfirmProvider } from './confirm';
import { OverlayContext, type OverlayState, useOverlayStore } from './overlayStore';

/** Clears the tab bar with its plus, and a page's footer. */
const TOAST_CLEARANCE = 82;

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
  const [store] = useState(() => createStore<OverlayState>(() => ({ sheets: [], toastLift: 0 })));
  return (
    <OverlayContext value={store}>
      <HeroUINativeProvider config={CONFIG}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </HeroUINativeProvider>
    </OverlayContext>
  );
}

function ToastRoom({ children }: PropsWithChildren) {
  const lift = useStore(useOverlayStore(), (state) => state.toastLift);
  return (
    <View
      className="pointer-events-box-none flex-1"
      style={{ marginBottom: TOAST_CLEARANCE + lift }}
    >
      {children}
    </View>
  );
}
