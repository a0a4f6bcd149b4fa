import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Hint } from '@/components/Text';
import { DEFAULT_RADIUS_M } from '@/lib/places/places';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { findHere, type Here } from '@/services/places/locate.service';
import { useApp } from '@/stores/useApp';
import type { Coordinates, Place } from '@/types/place.types';

interface LogHereButtonProps {
  onFound: (place: Place) => void;
  onNew: (at: Coordinates) => void;
}

export function LogHereButton({ onFound, onNew }: LogHereButtonProps) {
  const app = useApp();
  const attempt = useAttempt();
  const [isLocating, setIsLocating] = useState(false);
  const [here, setHere] = useState<Awaited<ReturnType<typeof findHere>>>();
  // A fix that arrives after the picker has closed must not overrule what the user did.
  const isWanted = useRef(true);

  useEffect(() => {
    isWanted.current = true;
    void app.device.locator.isDenied().then((isDenied) => isDenied && setHere('denied'));
    return () => void (isWanted.current = false);
  }, [app]);

  async function locate() {
    setIsLocating(true);
    await attempt(
      async () => {
        const found = await findHere(app);
        if (typeof found === 'string' || !found.place || !found.isSure) setHere(found);
        else if (isWanted.current) onFound(found.place);
      },
      { failure: 'Your location couldn’t be found' },
    );
    setIsLocating(false);
  }

  const idleLabel = here ? 'Try again' : 'Log here';
  if (here === 'denied')
    return (
      <Hint>“Log here” needs location, which is off for Awhile in your phone’s settings.</Hint>
    );
  return (
    <>
      {here === 'notFound' && <Hint>Your location couldn’t be found. Pick a place instead.</Hint>}
      {typeof here === 'object' && <Unsure here={here} onFound={onFound} onNew={onNew} />}
      <Button
        variant={here ? 'secondary' : 'primary'}
        icon={LocateFixed}
        label={isLocating ? 'Finding you…' : idleLabel}
        isDisabled={isLocating}
        onPress={locate}
      />
    </>
  );
}

function Unsure({ here: { fix, place }, onFound, onNew }: LogHereButtonProps & { here: Here }) {
  return (
    <>
      <Hint>
        {place || fix.accuracyM > DEFAULT_RADIUS_M
          ? 'Your phone gave only a rough position.'
          : 'You aren’t at a pinned place.'}
      </Hint>
      {place && (
        <Button icon="map-pin" label={`Is it ${place.name}?`} onPress={() => onFound(place)} />
      )}
      <Button
        variant={place ? 'secondary' : 'primary'}
        icon={Plus}
        label="New place here"
        onPress={() => onNew(fix)}
      />
    </>
  );
}
