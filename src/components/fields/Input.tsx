import { Input as HeroInput } from 'heroui-native/input';
import { cn } from 'heroui-native/utils';
import type { ComponentProps } from 'react';
import { useInputHandlers } from './useInputHandlers';

export interface InputProps extends ComponentProps<typeof HeroInput> {
  label: string;
}

export function Input({ label, className, ...props }: InputProps) {
  return (
    <HeroInput
      variant="secondary"
      aria-label={label}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn('text-[16px]', props.multiline && 'min-h-24 py-3', className)}
      {...useInputHandlers()}
      {...props}
    />
  );
}
