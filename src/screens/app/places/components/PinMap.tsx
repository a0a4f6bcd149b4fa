import { useThemeColor } from 'heroui-native/hooks';
import { cn } from 'heroui-native/utils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Hint, Text } from '@/components/Text';
import { type MapEvent, type MapPin } from '@/lib/places/mapPage';
import { MAP_OFFLINE } from '@/lib/places/places';
import { useApp } from '@/stores/useApp';
import { useTheme } from '@/stores/useTheme';
import type { Coordinates } from '@/types/place.types';
import { useMapAvailability } from '../hooks/useMapAvailability';

interface PinMapProps<Pin extends MapPin> {
  pins: Pin[];
  className: string;
  /** Shown under the map, while there is one. */
  hint?: string;
  onPinPress?: (pin: Pin) => void;
  onDrop?: (coordinates: Coordinates) => void;
}

export function PinMap<Pin extends MapPin>({
  pins,
  className,
  hint,
  onPinPress,
  onDrop,
}: PinMapProps<Pin>) {
  const [state, setState] = useMapAvailability();
  const accent = useThemeColor('accent');

  function handle(event: MapEvent) {
    const pressed = event.type === 'pin' && pins.find(({ id }) => id === event.id);
    if (pressed) onPinPress?.(pressed);
    if (event.type === 'drop') onDrop?.({ lat: event.lat, lng: event.lng });
    if (event.type === 'tilesShown') setState('shown');
    if (event.type === 'tilesFailed') setState('unavailable');
  }

  return (
    <>
      <View className={cn('justify-center overflow-hidden rounded-3xl bg-default', className)}>
        {state === 'unavailable' ? (
          <View className="items-center gap-1 p-4">
            <Icon icon={WifiOff} size={36} tone="muted" strokeWidth={1.5} />
            <Text variant="heading" className="text-center">
              {MAP_OFFLINE}
            </Text>
            <Button variant="ghost" label="Try again" onPress={() => setState('loading')} />
          </View>
        ) : (
          <LiveMap pins={pins} onEvent={handle} />
        )}
        {state === 'loading' && (
          <ActivityIndicator color={accent} className="absolute self-center" />
        )}
      </View>
      {hint !== undefined && state !== 'unavailable' && <Hint>{hint}</Hint>}
    </>
  );
}

/** With Leaflet in it, so it is loaded when the first map is shown. */
const loadMapPage = (): string => require('@/lib/places/mapPage').MAP_PAGE;

function LiveMap({ pins, onEvent }: { pins: MapPin[]; onEvent: (event: MapEvent) => void }) {
  const { WebPage } = useApp().device;
  const { isDark } = useTheme();
  const color = useThemeColor('accent');
  const [isReady, setIsReady] = useState(false);

  function receive(message: string) {
    const event = JSON.parse(message) as MapEvent;
    if (event.type === 'ready') setIsReady(true);
    else onEvent(event);
  }

  const message = isReady ? JSON.stringify({ pins, color, isDark }) : null;
  return <WebPage html={loadMapPage()} message={message} onMessage={receive} />;
}
