import Check from 'lucide-react-native/icons/check';
import { type Control, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Tint } from '@/components/Tint';
import { GROUP_COLOR_NAMES, GROUP_COLORS } from '@/lib/settings/groupColors';
import type { GroupLook } from '@/types/item.types';

export function ColorField({ control }: { control: Control<GroupLook> }) {
  const { value, onChange } = useController({ control, name: 'color' }).field;
  return (
    <Field label="Colour">
      <View role="radiogroup" className="flex-row flex-wrap justify-between">
        {GROUP_COLOR_NAMES.map((color) => (
          <Tint key={color} color={color}>
            <Pressable
              role="radio"
              aria-label={GROUP_COLORS[color].label}
              aria-checked={color === value}
              className="size-11 items-center justify-center rounded-full bg-accent active:opacity-60"
              onPress={() => onChange(color)}
            >
              {color === value && <Icon icon={Check} tone="accent-foreground" strokeWidth={3} />}
            </Pressable>
          </Tint>
        ))}
      </View>
    </Field>
  );
}
