import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { Badge } from '../Badge';
import type { Action } from '../Button';
import { ActionChips } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsCramped } from '../useIsCramped';
import { useTapShield } from './tapShield';
import { type Toast, useToasts } from './toasts';

export function ToastCard({ toast }: { toast: Toast }) {
  const { title, detail, mark, isError, actions = [], chipRows = [] } = toast;
  const { hide } = useToasts();
  const shield = useTapShield();
  const isCramped = useIsCramped();

  // Hiding comes first, since the action may show a toast of its own.
  const closing = ({ label, onPress }: Action): Action => ({
    label,
    onPress: () => {
      hide();
      shield();
      onPress();
    },
  });

  return (
    <View className="gap-1.5 rounded-3xl border border-muted/40 bg-surface p-2.5 shadow-overlay">
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-end pl-1.5">
        <Icon icon={isError ? CircleAlert : CircleCheck} tone={isError ? 'danger' : 'accent'} />
        <View
          role={isError ? 'alert' : 'status'}
          className={cn('flex-1 px-2.5', isCramped && 'min-w-4/5')}
        >
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text className="shrink font-semibold">{title}</Text>
            {mark !== undefined && <Badge label={mark} tone="warning" />}
          </View>
          {detail ? (
            <Text variant="detail" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        <View className="flex-row">
          {actions.map(closing).map(({ label, onPress }) => (
            <Pressable
              key={label}
              role="button"
              className="min-h-11 justify-center rounded-full px-3 active:bg-default"
              onPress={onPress}
            >
              <Text tone="accent" className="font-bold">
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      {chipRows.map((chips, row) => (
        <ActionChips key={row} actions={chips.map(closing)} />
      ))}
    </View>
  );
}
