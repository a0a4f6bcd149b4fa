import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  title: 'font-bold text-3xl tracking-tight',
  subtitle: 'font-bold text-xl',
  heading: 'font-semibold text-lg',
  figure: 'font-bold text-xl tabular-nums',
  label: 'font-medium text-base',
  body: 'font-normal text-base',
  strong: 'font-semibold text-sm',
  detail: 'font-normal text-sm',
  caption: 'font-medium text-xs',
};

export const TONES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  'accent-foreground': 'text-accent-foreground',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  'danger-foreground': 'text-danger-foreground',
};

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({ variant = 'body', tone = 'foreground', className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(VARIANTS[variant], TONES[tone], className)}
      {...props}
    />
  );
}

/** A quiet sentence between cards. */
export function Hint({ children }: PropsWithChildren) {
  return (
    <Text variant="detail" tone="muted" className="px-2">
      {children}
    </Text>
  );
}
