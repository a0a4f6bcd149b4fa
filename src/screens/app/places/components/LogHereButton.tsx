import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { DEFAULT_RADIUS_M } from '@/lib/places/places';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { findHere } from '@/services/places/locate.service';
import { useApp } from '@/stores/useApp';
import type { Coordinates, Fix, Place } from '@/types/place.types';

interface LogHereButtonProps {
  onFound: (place: Place) => void;
  onNew: (at: Coordinates) => void;
}

export function LogHereButton({ onFound, onNew }: LogHereButtonProps) {
  const app = useApp();
  const attempt = useAttempt();
  const [isDenied, setIsDenied] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [unmatched, setUnmatched] = useState<Fix | null>(null);
  // A fix that arrives after the picker has closed must not overrule what the user did.
  const isWanted = useRef(true);

  useEffect(() => {
    isWanted.current = true;
    void app.device.locator.isDenied().then(setIsDenied);
    return () => void (isWanted.current = false);
  }, [app]);

  async function locate() {
    setIsLocating(true);
    await attempt(
      async () => {
        const here = await findHere(app);
        if (here === 'denied') setIsDenied(true);
        else if (!here.place) setUnmatched(here.fix);
        else if (isWanted.current) onFound(here.place);
      },
      { failure: 'Your location couldn’t be found' },
    );
    setIsLocating(false);
  }

  if (isDenied) return null;
  if (!unmatched) {
    return (
      <Button
        icon={LocateFixed}
        label={isLocating ? 'Finding you…' : 'Log here'}
        isDisabled={isLocating}
        onPress={locate}
      />
    );
  }
  return (
    <>
      <Hint>
        {unmatched.accuracyM > DEFAULT_RADIUS_M
          ? 'Your phone gave only a rough position.'
          : 'You aren’t at a pinned place.'}
      </Hint>
      <Button icon={Plus} label="New place here" onPress={() => onNew(unmatched)} />
    </>
  );
}
