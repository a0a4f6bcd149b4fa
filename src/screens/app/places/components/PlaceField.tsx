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

  return (
    <>
      <RowGroup>
        <Row
          icon="map-pin"
          title="Place"
          detail={place?.name ?? 'None'}
          aside={
            place && (
              <IconButton
                isPlain
                icon={X}
                label="Remove the place"
                onPress={() => onChange(null)}
              />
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
