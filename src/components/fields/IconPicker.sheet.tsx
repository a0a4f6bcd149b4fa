import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { CATALOG } from '@/lib/items/catalog';
import { search } from '@/lib/text/search';
import { NothingFound } from '../EmptyState';
import { IconChip } from '../Icon';
import { ITEM_ICONS } from '../itemIcons';
import { Sheet } from '../overlays/Sheet';
import { useCloseSheet } from '../overlays/sheetContext';
import { SearchField } from './SearchField';

/** An icon is also found by the catalog's things that use it: "tea" finds the leaf. */
const CHOICES = Object.keys(ITEM_ICONS).map((icon) => {
  const label = icon.replaceAll('-', ' ');
  const uses = CATALOG.filter((entry) => entry.icon === icon).map((entry) => entry.name);
  return { icon, label, keywords: [label, ...uses].join(' ') };
});

export function IconPickerSheet({
  selected,
  onPick,
}: {
  selected: string;
  onPick: (icon: string) => void;
}) {
  const close = useCloseSheet();
  const [text, setText] = useState('');
  const matches = search(CHOICES, text, (choice) => choice.keywords);

  function pick(icon: string) {
    onPick(icon);
    close();
  }

  return (
    <Sheet title="Icon">
      <SearchField label="Search icons" value={text} onChange={setText} />
      <View className="flex-row flex-wrap">
        {matches.map(({ icon, label }) => (
          <Pressable
            key={icon}
            role="radio"
            aria-label={label}
            aria-checked={icon === selected}
            className="h-13 w-[16.6%] items-center justify-center active:opacity-60"
            onPress={() => pick(icon)}
          >
            <IconChip icon={icon} isSolid={icon === selected} />
          </Pressable>
        ))}
      </View>
      {matches.length === 0 && <NothingFound onClear={() => setText('')} />}
    </Sheet>
  );
}
