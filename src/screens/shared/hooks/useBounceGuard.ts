import { useRef } from 'react';
import { isBounce } from '@/lib/logs/bounce';
import { useApp } from '@/stores/useApp';

/** Runs an action, unless the control was tapped less than half a second ago. */
export function useBounceGuard() {
  const app = useApp();
  const lastTapAt = useRef<number | null>(null);

  return (action: () => void) => {
    const now = app.now();
    if (isBounce(now, lastTapAt.current)) return;
    lastTapAt.current = now;
    action();
  };
}
