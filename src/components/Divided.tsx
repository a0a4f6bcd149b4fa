import { Separator } from 'heroui-native/separator';
import { cn } from 'heroui-native/utils';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

interface DividedProps extends PropsWithChildren {
  isRow?: boolean;
  className?: string;
}

/** Its children with a thin line between each two. */
export function Divided({ isRow = false, className, children }: DividedProps) {
  return (
    <View className={cn(isRow && 'flex-row', className)}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && (
              <Separator orientation={isRow ? 'vertical' : 'horizontal'} thickness={1} />
            )}
            {child}
          </Fragment>
        ))}
    </View>
  );
}
