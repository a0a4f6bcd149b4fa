import { cn } from 'heroui-native/utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PageList } from './PageList';
import { Section } from './Section';

interface RowListProps {
  header?: ReactNode;
  /** A group with no rows shows nothing, not even its caption. */
  groups: { caption?: string; rows: ReactElement[] }[];
  footer?: ReactNode;
}

/** A page of row groups that can be of any length, since only the rows in view are mounted. */
export function RowList({ header, groups, footer }: RowListProps) {
  const cells = groups.flatMap(({ caption, rows }) =>
    rows.map((row, index) => ({
      row,
      caption,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  );

  return (
    <PageList
      data={cells}
      ListHeaderComponent={
        <View className="gap-4 pt-4">
          {header}
          <View />
        </View>
      }
      ListFooterComponent={<View className="gap-4">{footer}</View>}
      renderItem={({ item: { row, caption, isFirst, isLast } }) => (
        <Section caption={isFirst ? caption : undefined}>
          <View
            className={cn(
              'bg-surface',
              isFirst ? 'rounded-t-3xl' : 'border-t border-separator',
              isLast && 'mb-4 rounded-b-3xl',
            )}
          >
            {row}
          </View>
        </Section>
      )}
    />
  );
}
