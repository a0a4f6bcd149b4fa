import X from 'lucide-react-native/icons/x';
import { IconButton } from '@/components/Button';
import { useSheets } from '@/components/overlays/sheets';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import type { Binding } from '@/screens/shared/hooks/useDraft';
import { listPlaces } from '@/services/places/place.service';
import { useRead } from '@/stores/useRead';
import { PlacePickerSheet } from './PlacePicker.sheet';

export function PlaceField({ value, onChange }: Binding<string | null>) {
  const sheets = useSheets();
  const place = useRead(listPlaces).find(({ id }) => id === value);

  return (
    <RowGroup>
      <Row
        icon="map-pin"
        title="Place"
        detail={place?.name ?? 'None'}
        aside={
          place && (
            <IconButton isPlain icon={X} label="Remove the place" onPress={() => onChange(null)} />
          )
        }
        onPress={() => sheets.open(<PlacePickerSheet onPick={onChange} />)}
      />
    </RowGroup>
  );
}
