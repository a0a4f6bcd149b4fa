import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useThemeColor } from 'heroui-native/hooks';
import {
  type PropsWithChildren,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Boundary } from '../Boundary';
import { DISCARD_CHANGES, useConfirm } from './confirm';
import { useOverlayStore, useTopSheet } from './overlayStore';
import { Sheet } from './Sheet';
import { SheetContext } from './sheetContext';

interface SheetModalProps extends PropsWithChildren {
  close: () => void;
  /** Leaves drags to the content, so that the sheet moves only by its handle. */
  hasMap?: boolean;
}

/** The state of a sheet that is declared where it is used. Spread it onto a SheetModal. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}

/** Shows its child, which draws a Sheet, above the screens and any earlier sheet. */
export function SheetModal({ isOpen = true, ...props }: SheetModalProps & { isOpen?: boolean }) {
  return isOpen ? <PresentedModal {...props} /> : null;
}

function PresentedModal({ close, hasMap = false, children }: SheetModalProps) {
  const id = useId();
  const store = useOverlayStore();
  const confirm = useConfirm();
  const insets = useSafeAreaInsets();
  const [surface, border] = useThemeColor(['surface', 'border']);
  const modal = useRef<BottomSheetModal>(null);
  const [hasChanges, setHasChanges] = useState(false);

  const onCloseRequest = useEffectEvent(async () => {
    const mayClose = !hasChanges || (await confirm(DISCARD_CHANGES));
    if (mayClose) close();
    return mayClose;
  });

  useLayoutEffect(() => {
    const presented = modal.current;
    const entry = { id, requestClose: () => onCloseRequest() };
    store.setState(({ sheets }) => ({ sheets: [...sheets, entry] }));
    Keyboard.dismiss();
    presented?.present();
    return () => {
      store.setState(({ sheets }) => ({ sheets: sheets.filter((sheet) => sheet !== entry) }));
      Keyboard.dismiss();
      presented?.dismiss();
    };
  }, [id, store]);

  // The library also reports the end of a closing that we began, when the sheet may be open anew.
  function closeIfSwipedAway() {
    if (store.getState().sheets.some((sheet) => sheet.id === id)) close();
  }

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose={!hasChanges}
      enableContentPanningGesture={!hasMap}
      activeOffsetY={[-8, 8]}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: 200 }}
      backdropComponent={Backdrop}
      backgroundStyle={{ backgroundColor: surface, borderRadius: 32 }}
      handleIndicatorStyle={{ backgroundColor: border, width: 40 }}
      onDismiss={closeIfSwipedAway}
    >
      <SheetContext value={{ id, close, setHasChanges }}>
        <Boundary Frame={Sheet}>{children}</Boundary>
      </SheetContext>
    </BottomSheetModal>
  );
}

/** The library's own tap would neither ask about changes nor pass the bounce guard. */
function Backdrop(props: BottomSheetBackdropProps) {
  const topSheet = useTopSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    >
      <Pressable
        aria-hidden

        className="flex-1"
        onPress={topSheet?.requestClose}
      />
    </BottomSheetBackdrop>
  );
}
