import MapIcon from 'lucide-react-native/icons/map';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useSheets } from '@/components/overlays/sheets';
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
  const sheets = useSheets();
  const pinned = useRead(listPlaces).filter((place) => place.pinned);

  function pick(place: Place) {
    sheets.closeAll();
    onPick(place.id);
  }

  const create = (at: Coordinates) => sheets.open(<PlaceSheet place={at} onSaved={pick} />);

  const dropPin = () =>
    sheets.open(
      <Sheet hasMap title="Drop a pin" detail="Tap the map where the place is">
        <PinMap
          className="h-96"
          pins={pinned.map((place) => ({ ...place, label: place.name }))}
          onPinPress={pick}
          onDrop={create}
        />
      </Sheet>,
    );

  return (
    <Sheet title="Where?" detail={detail}>
      <LogHereButton onFound={pick} onNew={create} />
      <RowGroup>
        {pinned.map((place) => (
          <Row key={place.id} icon="map-pin" title={place.name} onPress={() => pick(place)} />
        ))}
      </RowGroup>
      <AddressSearchField onPick={create} />
      <Button
        variant="ghost"
        icon={MapIcon}
        label="Drop a pin"
        className="-my-2"
        onPress={dropPin}
      />
    </Sheet>
  );
}
