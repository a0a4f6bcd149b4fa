import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { tick, wake } from '@/services/lifecycle.service';
import { useApp } from '@/stores/useApp';

/** Wakes the app once it has drawn and on every resume, and ticks its clock on the minute. */
export function useLifecycle(): void {
  const app = useApp();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function scheduleTick() {
      clearTimeout(timer);
      const untilNextMinute = millisecondsInMinute - (app.now() % millisecondsInMinute);
      timer = setTimeout(() => {
        tick(app);
        scheduleTick();
      }, untilNextMinute);
    }

    function resume() {
      scheduleTick();
      void wake(app);
    }

    resume();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') resume();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [app]);
}
