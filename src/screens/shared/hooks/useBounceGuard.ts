import { useRef } from 'react';
import { useApp } from '@/stores/useApp';

const BOUNCE_MS = 500;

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
