import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { ItemPickerSheet } from '@/screens/shared/components/ItemPicker.sheet';
import { listGroups } from '@/services/groups/group.service';
import { findItem } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { LogFilter } from '@/types/log.types';

interface FindBarProps {
  filter: LogFilter;
  onChange: (filter: LogFilter) => void;
}

export function FindBar({ filter: { text = '', itemId, groupId }, onChange }: FindBarProps) {
  const picker = useSheet();
  const groups = useRead(listGroups);
  const item = useRead(findItem, itemId ?? null);
  const scope = item ?? groups.find((group) => group.id === groupId);

  function pickGroup(id: string) {
    picker.close();
    onChange({ text, groupId: id });
  }

  return (
    <View className="gap-2 px-4 pt-4 pb-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label="Search names and notes"
            value={text}
            onChange={(typed) => onChange({ itemId, groupId, text: typed })}
          />
        </View>
        <IconButton icon={ListFilter} label="Filter by item or group" onPress={picker.open} />
      </View>
      {(itemId !== undefined || groupId !== undefined) && (
        <ChipRow>
          <Chip
            icon={X}
            label={`Only ${scope?.name ?? 'something deleted'}`}
            onPress={() => onChange({ text })}
          />
        </ChipRow>
      )}
      <SheetModal {...picker}>
        <ItemPickerSheet title="Show only" onPick={({ id }) => onChange({ text, itemId: id })}>
          <ChipRow>
            {groups.map(({ id, name, icon }) => (
              <Chip key={id} icon={icon} label={name} onPress={() => pickGroup(id)} />
            ))}
          </ChipRow>
        </ItemPickerSheet>
      </SheetModal>
    </View>
  );
}
