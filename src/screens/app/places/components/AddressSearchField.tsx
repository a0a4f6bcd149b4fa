import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { ErrorLine } from '@/components/fields/Field';
import { SearchField } from '@/components/fields/SearchField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { searchAddress } from '@/services/places/locate.service';
import { useApp } from '@/stores/useApp';
import type { FoundAddress } from '@/types/place.types';

/** Searches on submit only, so nothing leaves the phone while the user types. */
export function AddressSearchField({ onPick }: { onPick: (address: FoundAddress) => void }) {
  const app = useApp();
  const form = useForm({ defaultValues: { text: '' } });
  const [found, setFound] = useState<FoundAddress[]>([]);
  const { field, fieldState, formState } = useController({ control: form.control, name: 'text' });
  const submit = useSubmit(form, async ({ text }) => setFound(await searchAddress(app, text)));

  function type(text: string) {
    field.onChange(text);
    setFound([]);
  }

  function pick(address: FoundAddress) {
    type('');
    onPick(address);
  }

  return (
    <View className="gap-2">
      <SearchField
        label="Search for an address"
        value={field.value}
        onChange={type}
        onSubmitEditing={submit}
      />
      {formState.isSubmitting && <Hint>Searching…</Hint>}
      <ErrorLine error={fieldState.error} />
      <RowGroup>
        {found.map((address, index) => (
          <Row key={index} icon={MapPin} title={address.name} onPress={() => pick(address)} />
        ))}
      </RowGroup>
    </View>
  );
}
