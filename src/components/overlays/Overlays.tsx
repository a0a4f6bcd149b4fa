import type { PropsWithChildren } from 'react';
import { ConfirmProvider } from './confirm';
import { SheetProvider } from './sheets';
import { TapShieldProvider } from './tapShield';
import { ToastHost } from './ToastHost';
import { ToastProvider } from './toasts';

/** All that floats over the screens. From back to front: sheets, the toast, a question. */
export function Overlays({ children }: PropsWithChildren) {
  return (
    <TapShieldProvider>
      <ConfirmProvider>
        <ToastProvider>
          <SheetProvider above={<ToastHost />}>{children}</SheetProvider>
        </ToastProvider>
      </ConfirmProvider>
    </TapShieldProvider>
  );
}
