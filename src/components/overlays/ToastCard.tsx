import { Toast, type ToastComponentProps } from 'heroui-native/toast';
import { cn } from 'heroui-native/utils';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Pressable, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTopSheet } from './overlayStore';

export interface ToastContent {
  title: string;
  detail?: string;
  /** A warning before the detail, such as "early". */
  mark?: string | null;
  isError?: boolean;
  actions?: (Action & { isDisabled?: boolean })[];
}

/** One row: what happened, and what can be done about it. */
export function ToastCard({ content, ...props }: ToastComponentProps & { content: ToastContent }) {
  const { title, detail, mark, isError, actions = [] } = content;
  const isSheetOpen = useTopSheet() !== undefined;
  const isKeyboardUp = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isSheetOpen && !isError) return null;

  function run(action: Action) {
    props.hide(props.id);
    action.onPress();
  }

  return (
    <Toast
      {...props}
      role={isError ? 'alert' : 'status'}
      placement={isSheetOpen || isKeyboardUp ? 'top' : 'bottom'}
      className="min-h-14 flex-row flex-wrap content-center items-center justify-end border border-muted/40 py-1.5 pr-1.5 pl-4"
    >
      {isError && <Icon icon={CircleAlert} tone="danger" />}
      <View className={cn('min-w-24 flex-1', isError && 'px-2.5')}>
        <Toast.Title className="font-semibold text-sm">{title}</Toast.Title>
        {mark || detail ? (
          <Toast.Description className="text-xs">
            {mark ? (
              <Text variant="caption" tone="warning" className="font-bold">
                {mark}
              </Text>
            ) : null}
            {mark && detail ? ' · ' : ''}
            {detail}
          </Toast.Description>
        ) : null}
      </View>
      <View className="flex-row">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            disabled={action.isDisabled}
            className={cn(
              'min-h-11 min-w-11 items-center justify-center rounded-full px-2 active:bg-default',
              action.isDisabled && 'opacity-30',
            )}
            onPress={() => run(action)}
          >
            <Text variant="strong" tone="accent" className="font-bold">
              {action.label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Toast>
  );
}
