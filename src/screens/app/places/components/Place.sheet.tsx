import Pin from 'lucide-react-native/icons/pin';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { SwitchField } from '@/components/fields/SwitchField';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { RowGroup } from '@/components/Section';
import { toWholeNumber } from '@/lib/text/numbers';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import {
  findPlaceDraft,
  type PlaceDraft,
  type PlaceTarget,
  removePlace,
  savePlace,
} from '@/services/places/place.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Coordinates, Place } from '@/types/place.types';
import { PinMap } from './PinMap';

interface PlaceSheetProps {
  target: PlaceTarget;
  onSaved?: (place: Place) => void;
}

export function PlaceSheet({ target, onSaved }: PlaceSheetProps) {
  const place = useRead(findPlaceDraft, target);
  return place ? <PlaceForm place={place} onSaved={onSaved} /> : <DeletedSheet />;
}

function PlaceForm({ place, onSaved }: { place: PlaceDraft } & Pick<PlaceSheetProps, 'onSaved'>) {
  const app = useApp();
  const close = useCloseSheet();
  const form = useForm({ defaultValues: place });
  const { control } = form;
  const { isDirty } = form.formState;
  const { placeId } = place;
  const [name, lat, lng, radius] = useWatch({ control, name: ['name', 'lat', 'lng', 'radius'] });
  const pin = { id: 'place', label: name || 'Here', lat, lng, radiusM: toWholeNumber(radius) ?? 0 };

  const save = useSubmit(form, (draft) => {
    const saved = savePlace(app, draft);
    close();
    onSaved?.(saved);
  });

  function movePin(to: Coordinates) {
    form.setValue('lat', to.lat, { shouldDirty: true });
    form.setValue('lng', to.lng, { shouldDirty: true });
  }

  function remove(id: string) {
    removePlace(app, id);
    close();
  }

  return (
    <Sheet title={placeId ? 'Edit place' : 'New place'} hasChanges={isDirty}>
      <PinMap className="h-48" hint="Tap the map to move the pin." pins={[pin]} onDrop={movePin} />
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="radius" label="Radius in meters" inputMode="numeric" />
      <RowGroup>
        <SwitchField
          control={control}
          name="pinned"
          icon={Pin}
          title="Pinned"
          detail="Offered when you log, and found by “Log here”"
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
