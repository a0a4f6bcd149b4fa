import { Surface } from 'heroui-native/surface';
import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface CardProps extends PropsWithChildren {
  title?: string;
  detail?: string;
  className?: string;
}

export function Card({ title, detail, className, children }: CardProps) {
  return (
    <Surface className={cn('gap-4', className)}>
      {title !== undefined && (
        <View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="detail" tone="muted">
              {detail}
            </Text>
          )}
        </View>
      )}
      {children}
    </Surface>
  );
}
