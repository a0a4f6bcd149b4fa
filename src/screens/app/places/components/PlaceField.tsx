import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { IconButton } from '@/components/Button';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import type { LogDraft } from '@/services/logs/logDraft.service';
import { findPlace } from '@/services/places/place.service';
import { useRead } from '@/stores/useRead';
import { PlacePickerSheet } from './PlacePicker.sheet';

export function PlaceField({ control }: { control: Control<LogDraft> }) {
  const { value, onChange } = useController({ control, name: 'placeId' }).field;
  const picker = useSheet();
  const place = useRead(findPlace, value);
  const spot = useController({ control, name: 'spot' }).field;
  const position =
    spot.value && `A deleted place, at ${spot.value.lat.toFixed(4)}, ${spot.value.lng.toFixed(4)}`;

  function remove() {
    onChange(null);
    spot.onChange(null);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon="map-pin"
          title="Place"
          detail={place?.name ?? position ?? 'None'}
          aside={
            (place ?? spot.value) && (
              <IconButton isPlain icon={X} label="Remove the place" onPress={remove} />
            )
          }
          onPress={picker.open}
        />
      </RowGroup>
      <SheetModal {...picker}>
        <PlacePickerSheet onPick={onChange} />
      </SheetModal>
    </>
  );
}
