import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `action` each time the app comes back to the front. */
export function useOnResume(action: () => void): void {
  const onResume = useEffectEvent(action);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onResume();
    });
    return () => subscription.remove();
  }, []);
}
