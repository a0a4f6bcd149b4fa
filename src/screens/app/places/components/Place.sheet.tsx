import Pin from 'lucide-react-native/icons/pin';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { toWholeNumber } from '@/lib/text/numbers';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { removePlace, savePlace, toPlaceDraft } from '@/services/places/place.service';
import { useApp } from '@/stores/useApp';
import type { Coordinates, Place } from '@/types/place.types';
import { PinMap } from './PinMap';

interface PlaceSheetProps {
  /** A saved place, or as much as is known of a new one. */
  place: Coordinates & Partial<Place>;
  onSaved?: (place: Place) => void;
}

export function PlaceSheet({ place, onSaved }: PlaceSheetProps) {
  const app = useApp();
  const close = useCloseSheet();
  const form = useDraft(() => toPlaceDraft(place));
  const { placeId, name, lat, lng, radius } = form.values;
  const pin = { id: 'place', label: name || 'Here', lat, lng, radiusM: toWholeNumber(radius) ?? 0 };

  const save = () =>
    form.submit((draft) => {
      const saved = savePlace(app, draft);
      close();
      onSaved?.(saved);
    });

  function movePin(to: Coordinates) {
    form.set('lat', to.lat);
    form.set('lng', to.lng);
  }

  function remove(id: string) {
    removePlace(app, id);
    close();
  }

  return (
    <Sheet
      hasMap
      title={placeId ? 'Edit place' : 'New place'}
      detail="Tap the map to move the pin"
      hasUnsavedChanges={form.isDirty}
    >
      <PinMap className="h-48" pins={[pin]} onDrop={movePin} />
      <TextField label="Name" {...form.bind('name')} />
      <TextField label="Radius in meters" inputMode="numeric" {...form.bind('radius')} />
      <RowGroup>
        <SwitchRow
          icon={Pin}
          title="Pinned"
          detail="Offered when you log, and found by “Log here”"
          {...form.bind('pinned')}
        />
      </RowGroup>
      <Button label="Save place" onPress={save} />
      {placeId && (
        <DeleteButton
          label="Delete place"
          name="this place"
          consequence="Its logs stay."
          onDelete={() => remove(placeId)}
        />
      )}
    </Sheet>
  );
}
