import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinParts } from '@/lib/text/text';
import { BounceShield } from '../BounceShield';
import { useIsAnySheetOpen } from './sheets';
import { ToastCard } from './ToastCard';
import { ShownToastContext, type Toast, useToasts } from './toasts';

const SHOWN_FOR_MS = 5000;

/** Clears the tab bar with its plus, and a page's footer. */
const BOTTOM_CLEARANCE = 92;

export function ToastHost() {
  const { toast, lift } = use(ShownToastContext);
  const isSheetOpen = useIsAnySheetOpen();
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const insets = useSafeAreaInsets();

  useTimedShowing(isSheetOpen && toast?.waitsForSheet ? null : toast);
  if (!toast || (isSheetOpen && !toast.isError)) return null;

  const position =
    isSheetOpen || isKeyboardUp
      ? { top: insets.top + 8 }
      : { bottom: insets.bottom + BOTTOM_CLEARANCE + lift };
  return (
    <BounceShield className="absolute inset-x-3" style={position}>
      <ToastCard toast={toast} />
    </BounceShield>
  );
}

/** Speaks the toast, and hides it after 5 s or as long as the accessibility settings ask. */
function useTimedShowing(toast: Toast | null) {
  const { hide } = useToasts();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(
      joinParts([toast.title, toast.mark, toast.detail], ', '),
    );

    const timer = AccessibilityInfo.getRecommendedTimeoutMillis(SHOWN_FOR_MS).then((ms) =>
      setTimeout(hide, ms),
    );
    return () => void timer.then(clearTimeout);
  }, [toast, hide]);
}
