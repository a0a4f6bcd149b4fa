import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { listPlaces } from '@/services/places/place.service';
import { useRead } from '@/stores/useRead';
import type { Coordinates, Place } from '@/types/place.types';
import { AddressSearchField } from './AddressSearchField';
import { LogHereButton } from './LogHereButton';
import { PinMap } from './PinMap';
import { PlaceSheet } from './Place.sheet';

export function PlacePickerSheet({
  detail,
  onPick,
}: {
  detail?: string;
  onPick: (placeId: string) => void;
}) {
  const close = useCloseSheet();
  const map = useSheet();
  const [spot, setSpot] = useState<Coordinates | null>(null);
  const pinned = useRead(listPlaces).filter((place) => place.pinned);

  function pick(place: Place) {
    map.close();
    close();
    onPick(place.id);
  }

  return (
    <Sheet title="Where?" detail={detail}>
      <LogHereButton onFound={pick} onNew={setSpot} />
      <RowGroup>
        {pinned.map((place) => (
          <Row key={place.id} icon="map-pin" title={place.name} onPress={() => pick(place)} />
        ))}
      </RowGroup>
      <AddressSearchField onPick={setSpot} />
      <Button
        variant="ghost"
        icon={MapIcon}
        label="Drop a pin"
        className="-my-2"
        onPress={map.open}
      />
      <SheetModal hasMap {...map}>
        <Sheet title="Drop a pin">
          <PinMap
            className="h-96"
            hint="Tap the map where the place is."
            pins={pinned.map((place) => ({ ...place, label: place.name }))}
            onPinPress={pick}
            onDrop={setSpot}
          />
        </Sheet>
      </SheetModal>
      {spot && (
        <SheetModal hasMap close={() => setSpot(null)}>
          <PlaceSheet target={{ kind: 'new', spot }} onSaved={pick} />
        </SheetModal>
      )}
    </Sheet>
  );
}
