import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { TitleBlock } from './TitleBlock';

interface CardProps extends PropsWithChildren {
  title?: string;
  detail?: string;
  className?: string;
}

export function Card({ title, detail, className, children }: CardProps) {
  return (
    <Surface className={cn('gap-4', className)}>
      {title !== undefined && <TitleBlock variant="heading" title={title} detail={detail} />}
      {children}
    </Surface>
  );
}
