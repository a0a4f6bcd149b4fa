import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { TitleBlock } from '../TitleBlock';
import { DISCARD_CHANGES, useConfirm } from './confirm';
import { useCloseSheet } from './sheets';
import { SheetScroll } from './SheetScroll';

interface SheetProps extends PropsWithChildren {
  title: string;
  detail?: string;
  /** While true, the sheet cannot be swiped away, and closing it asks first. */
  hasUnsavedChanges?: boolean;
  /** Leaves drags to the content, so that the sheet moves only by its handle. */
  hasMap?: boolean;
}

export function Sheet({
  title,
  detail,
  hasUnsavedChanges = false,
  hasMap = false,
  children,
}: SheetProps) {
  const close = useCloseSheet();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const [surface, border] = useThemeColor(['surface', 'border']);

  async function dismiss() {
    if (!hasUnsavedChanges || (await confirm(DISCARD_CHANGES))) close();
  }

  const onBack = useEffectEvent(() => {
    void dismiss();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', onBack);
    return () => subscription.remove();
  }, []);

  const renderBackdrop = (props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={hasUnsavedChanges ? 'collapse' : 'close'}
    />
  );

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={!hasUnsavedChanges}
      enableContentPanningGesture={!hasMap}
      activeOffsetY={[-8, 8]}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: 200 }}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: surface, borderRadius: 32 }}
      handleIndicatorStyle={{ backgroundColor: border, width: 40 }}
      onClose={close}
    >
      <SheetScroll>
        <View
          role="dialog"
          aria-label={title}
          className="gap-4 px-4"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <View className="flex-row items-center gap-3 pl-1">
            <TitleBlock variant="subtitle" title={title} detail={detail} className="flex-1" />
            <IconButton icon={X} label="Close" onPress={dismiss} />
          </View>
          {children}
        </View>
      </SheetScroll>
    </BottomSheet>
  );
}
