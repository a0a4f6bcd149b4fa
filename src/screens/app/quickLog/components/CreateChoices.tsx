import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { requireRoomFor } from '@/services/pro/plan.service';
import { useApp } from '@/stores/useApp';
import type { ItemKind } from '@/types/item.types';

const KINDS = Object.keys(ITEM_KINDS) as ItemKind[];

/** Opens the form for each kind of thing, with what has been typed as its name. */
export function CreateChoices({ name }: { name: string }) {
  const app = useApp();
  const attempt = useAttempt();
  const navigation = useNavigation();

  function create(kind: ItemKind) {
    // Saving checks too, but by then the form would have been filled in for nothing.
    requireRoomFor(app, kind);
    if (kind === 'book') navigation.navigate('NewBook', { name });
    else if (kind === 'routine') navigation.navigate('RoutineBuilder', { kind: 'new', name });
    else navigation.navigate('NewItem', { kind, name });
  }

  return (
    <Section caption="Set up something new">
      <View className="flex-row flex-wrap rounded-3xl bg-surface px-1">
        {KINDS.map((kind) => (
          <Pressable
            key={kind}
            role="button"
            aria-label={`New ${ITEM_KINDS[kind].label.toLowerCase()}`}
            className="min-w-11 grow items-center gap-1 px-1 py-3 active:opacity-60"
            onPress={() => attempt(() => create(kind))}
          >
            <Icon icon={ITEM_KINDS[kind].icon} tone="accent" />
            <Text variant="caption">{ITEM_KINDS[kind].label}</Text>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}
