import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useLayoutEffect,
  useState,
} from 'react';
import { Keyboard, View } from 'react-native';
import { useTapShield } from './tapShield';

interface Sheets {
  /** Shows a sheet above any that are open. */
  open(sheet: ReactElement): void;
  closeAll(): void;
}

interface OpenSheet {
  key: number;
  sheet: ReactElement;
}

const SheetsContext = createContext<Sheets | null>(null);
const AnyOpenContext = createContext(false);
const CloseContext = createContext<(() => void) | null>(null);

export function useSheets(): Sheets {
  const sheets = use(SheetsContext);
  if (!sheets) throw new Error('useSheets needs a SheetProvider above it.');
  return sheets;
}

/** Closes the sheet that the caller is in. */
export function useCloseSheet(): () => void {
  const close = use(CloseContext);
  if (!close) throw new Error('Show a sheet with useSheets().open.');
  return close;
}

export const useIsInSheet = () => use(CloseContext) !== null;
export const useIsAnySheetOpen = () => use(AnyOpenContext);

/** `above` is drawn over the sheets. */
export function SheetProvider({ above, children }: PropsWithChildren<{ above: ReactElement }>) {
  const [{ stack }, setState] = useState({ stack: [] as OpenSheet[], opened: 0 });

  const shield = useTapShield();
  const isAnyOpen = stack.length > 0;

  // Once when the first sheet comes, and once when the last goes.
  useLayoutEffect(() => {
    if (!isAnyOpen) return;
    shield();
    return shield;
  }, [isAnyOpen, shield]);

  function keepOnly(shouldStay: (open: OpenSheet) => boolean) {
    Keyboard.dismiss();
    setState((state) => ({ ...state, stack: state.stack.filter(shouldStay) }));
  }

  const sheets: Sheets = {
    open: (sheet) => {
      Keyboard.dismiss();
      setState((state) => ({
        stack: [...state.stack, { key: state.opened, sheet }],
        opened: state.opened + 1,
      }));
    },
    closeAll: () => keepOnly(() => false),
  };

  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={isAnyOpen} collapsable={false} className="flex-1 bg-background">
        {children}
      </View>
      {stack.map(({ key, sheet }, index) => (
        <CloseContext key={key} value={() => keepOnly((open) => open.key !== key)}>
          <View
            aria-hidden={index < stack.length - 1}
            collapsable={false}
            className="absolute inset-0"
          >
            {sheet}
          </View>
        </CloseContext>
      ))}
      <AnyOpenContext value={isAnyOpen}>{above}</AnyOpenContext>
    </SheetsContext>
  );
}
