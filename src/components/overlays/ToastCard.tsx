import { Toast, type ToastComponentProps } from 'heroui-native/toast';
import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Badge } from '../Badge';
import type { Action } from '../Button';
import { ActionChips } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useIsCramped } from '../useIsCramped';
import { useTopSheet } from './overlayStore';

export interface ToastContent {
  title: string;
  detail?: string;
  /** A warning beside the title, such as "early". */
  mark?: string;
  isError?: boolean;
  /** Buttons beside the title. */
  actions?: Action[];
  /** Lines of chips under the title. */
  chipRows?: Action[][];
}

export function ToastCard({ content, ...props }: ToastComponentProps & { content: ToastContent }) {
  const { title, detail, mark, isError, actions = [], chipRows = [] } = content;
  const isSheetOpen = useTopSheet() !== undefined;
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  const isCramped = useIsCramped();
  if (isSheetOpen && !isError) return null;

  const closing = ({ label, onPress }: Action): Action => ({
    label,
    onPress: () => {
      props.hide(props.id);
      onPress();
    },
  });

  return (
    <Toast
      {...props}
      role={isError ? 'alert' : 'status'}
      placement={isSheetOpen || isKeyboardUp ? 'top' : 'bottom'}
      className="gap-1.5 border border-muted/40 p-2.5"
    >
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-end pl-1.5">
        <Icon icon={isError ? CircleAlert : CircleCheck} tone={isError ? 'danger' : 'accent'} />
        <View className={cn('flex-1 px-2.5', isCramped && 'min-w-4/5')}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Toast.Title className="shrink font-semibold">{title}</Toast.Title>
            {mark !== undefined && <Badge label={mark} tone="warning" />}
          </View>
          {detail ? <Toast.Description>{detail}</Toast.Description> : null}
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
    </Toast>
  );
}
