import { Card as HeroCard } from 'heroui-native/card';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';

interface CardProps extends PropsWithChildren {
  title?: string;
  detail?: string;
  className?: string;
}

export function Card({ title, detail, className, children }: CardProps) {
  return (
    <HeroCard className={cn('gap-4', className)}>
      {title !== undefined && (
        <HeroCard.Header>
          <HeroCard.Title role="heading" className="font-semibold">
            {title}
          </HeroCard.Title>
          {detail !== undefined && (
            <HeroCard.Description className="text-sm">{detail}</HeroCard.Description>
          )}
        </HeroCard.Header>
      )}
      {children}
    </HeroCard>
  );
}
