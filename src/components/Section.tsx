import { ListGroup } from 'heroui-native/list-group';
import { cn } from 'heroui-native/utils';
import { Children, type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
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

const ROWS_AT_A_TIME = 30;

/**
 * Rows in one rounded card, of which a long one mounts only the first until more are asked for.
 * With no rows it shows nothing, not even its caption.
 */
export function RowGroup({ caption, children }: SectionProps) {
  const isInSheet = useIsInSheet();
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const rows = Children.toArray(children);
  const more = Math.min(rows.length - shown, ROWS_AT_A_TIME);
  if (rows.length === 0) return null;

  return (
    <Section caption={caption}>
      <ListGroup className={cn('p-0', isInSheet && 'border border-border')}>
        <Divided>{rows.slice(0, shown)}</Divided>
      </ListGroup>
      {more > 0 && (
        <Button
          variant="ghost"
          label={`Show ${more} more`}
          onPress={() => setShown(shown + more)}
        />
      )}
    </Section>
  );
}
