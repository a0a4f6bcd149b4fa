import { Button as HeroButton } from 'heroui-native/button';
import { cn } from 'heroui-native/utils';
import { Children, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconSource } from './Icon';
import { Text, type Tone } from './Text';

const LABEL_TONES = {
  primary: 'accent-foreground',
  secondary: 'foreground',
  ghost: 'accent',
  danger: 'danger-foreground',
  'danger-soft': 'danger',
} satisfies Record<string, Tone>;

/** A labelled thing to do, for the parts that draw their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_TONES;
  icon?: IconSource;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  isDisabled,
  className,
  onPress,
}: ButtonProps) {
  const tone = LABEL_TONES[variant];
  return (
    <HeroButton
      aria-label={spokenLabel}
      variant={variant}
      isDisabled={isDisabled}
      className={cn('h-auto min-h-12 py-2', className)}
      onPress={() => onPress()}
    >
      {icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text tone={tone} className="shrink text-center font-semibold">
        {label}
      </Text>
    </HeroButton>
  );
}

/** Buttons that share a line, and wrap when they must. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="grow">{button}</View>)}
    </View>
  );
}

interface IconButtonProps extends Action {
  icon: IconSource;
  /** Without the round ground. */
  isPlain?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, isPlain, isDisabled, onPress }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className={cn(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        !isPlain && 'bg-default',
        isDisabled && 'opacity-30',
      )}
      onPress={() => onPress()}
    >
      <Icon icon={icon} tone={isPlain ? 'muted' : 'foreground'} />
    </Pressable>
  );
}
