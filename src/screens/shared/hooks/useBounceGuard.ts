import { useRef } from 'react';
import { BOUNCE_MS } from '@/components/BounceShield';
import { useApp } from '@/stores/useApp';

/** Runs an action, unless the control was tapped less than half a second ago. */
export function useBounceGuard() {
  const app = useApp();
  const lastTapAt = useRef(-Infinity);

  return (action: () => void) => {
    const now = app.now();
    if (Math.abs(now - lastTapAt.current) < BOUNCE_MS) return;
    lastTapAt.current = now;
    action();
  };
}
