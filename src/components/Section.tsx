import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Divided } from './Divided';
import { useIsInSheet } from './overlays/sheetContext';
import { Text } from './Text';

interface SectionProps extends PropsWithChildren {
  caption?: string;
}

export function Section({ caption, children }: SectionProps) {
  return (
    <View className="gap-2">
      {caption !== undefined && (
        <Text role="heading" variant="strong" tone="muted" className="px-2">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

/** Rows in one rounded card. With no rows it shows nothing, not even its caption. */
export function RowGroup({ caption, children }: SectionProps) {
  const isInSheet = useIsInSheet();
  if (Children.toArray(children).length === 0) return null;
  return (
    <Section caption={caption}>
      <ListGroup className={cn('p-0', isInSheet && 'border border-border')}>
        <Divided>{children}</Divided>
      </ListGroup>
    </Section>
  );
}
