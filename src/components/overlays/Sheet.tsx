import { cn } from 'heroui-native/utils';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { useTopSheet } from './overlayStore';
import { useSheetControls } from './sheetContext';
import { SheetScroll } from './SheetScroll';

interface SheetProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** While true, the sheet cannot be swiped away, and any other way of closing it asks first. */
  hasChanges?: boolean;
}

/** What a SheetModal shows: a title with Close, then the content. */
export function Sheet({ title, detail, hasChanges = false, children }: SheetProps) {
  const { id, setHasChanges } = useSheetControls();
  const topSheet = useTopSheet();
  const isOnTop = topSheet?.id === id;
  const { bottom } = useSafeAreaInsets();
  useEffect(() => setHasChanges(hasChanges), [setHasChanges, hasChanges]);

  return (
    <SheetScroll>
      <View
        role="dialog"
        aria-label={title}
        aria-hidden={!isOnTop}
        className={cn('gap-4 px-4', !isOnTop && 'pointer-events-none')}
        style={{ paddingBottom: bottom + 24 }}
      >
        <View className="flex-row items-center gap-3 pl-1">
          <View className="flex-1">
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {detail !== undefined && (
              <Text variant="detail" tone="muted">
                {detail}
              </Text>
            )}
          </View>
          <IconButton icon={X} label="Close" onPress={() => topSheet?.requestClose()} />
        </View>
        {children}
      </View>
    </SheetScroll>
  );
}
