import { useEffect, useState } from 'react';
import { MAP_TIMEOUT_MS } from '@/lib/places/places';
import { useApp } from '@/stores/useApp';

/** A map is unavailable offline, when its tiles are refused, or when none has come in 8 s. */
export function useMapAvailability() {
  const { network } = useApp().device;
  const [state, setState] = useState<'loading' | 'shown' | 'unavailable'>('loading');

  useEffect(
    () =>
      network.onChange((isOnline) => {
        if (!isOnline) setState('unavailable');
        else setState((current) => (current === 'shown' ? current : 'loading'));
      }),
    [network],
  );

  useEffect(() => {
    if (state !== 'loading') return;
    const giveUp = () => setState('unavailable');
    void network.isOnline().then((isOnline) => isOnline || giveUp());
    const timer = setTimeout(giveUp, MAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [network, state]);

  return [state, setState] as const;
}
