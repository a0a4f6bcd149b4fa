import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { FieldError } from '@/components/fields/Field';
import { SearchField } from '@/components/fields/TextField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { searchAddress } from '@/services/places/locate.service';
import { useApp } from '@/stores/useApp';
import type { FoundAddress } from '@/types/place.types';

/** Searches on submit only, so nothing leaves the phone while the user types. */
export function AddressSearchField({ onPick }: { onPick: (address: FoundAddress) => void }) {
  const app = useApp();
  const form = useDraft(() => ({ text: '' }));
  const [found, setFound] = useState<FoundAddress[]>([]);
  const { value, onChange, error } = form.bind('text');

  function type(text: string) {
    onChange(text);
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
        value={value}
        onChange={type}
        onSubmitEditing={() =>
          form.submit(async ({ text }) => setFound(await searchAddress(app, text)))
        }
      />
      {form.isSubmitting && <Hint>Searching…</Hint>}
      <FieldError error={error} />
      <RowGroup>
        {found.map((address, index) => (
          <Row key={index} icon={MapPin} title={address.name} onPress={() => pick(address)} />
        ))}
      </RowGroup>
    </View>
  );
}
