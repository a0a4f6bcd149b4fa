import { useNavigation } from '@react-navigation/native';
import { Chip, ChipRow } from '@/components/Chip';
import { ITEM_KINDS } from '@/lib/itemKinds';
import type { ItemKind } from '@/types/item.types';

const KINDS = Object.keys(ITEM_KINDS) as ItemKind[];

/** Opens the form for each kind of thing, with what has been typed as its name. */
export function CreateChoices({ name }: { name: string }) {
  const navigation = useNavigation();

  function create(kind: ItemKind) {
    if (kind === 'book') navigation.navigate('NewBook', { name });
    else if (kind === 'routine') navigation.navigate('RoutineBuilder', { name });
    else navigation.navigate('NewItem', { kind, name });
  }

  return (
    <ChipRow>
      {KINDS.map((kind) => (
        <Chip
          key={kind}
          icon={ITEM_KINDS[kind].icon}
          label={`New ${ITEM_KINDS[kind].label.toLowerCase()}`}
          className="grow px-2.5"
          onPress={() => create(kind)}
        />
      ))}
    </ChipRow>
  );
}
