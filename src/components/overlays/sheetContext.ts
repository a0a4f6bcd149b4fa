import { createContext, use } from 'react';

interface SheetControls {
  id: string;
  close(): void;
  setHasChanges(hasChanges: boolean): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

/** The controls of the sheet that the caller is in. */
export function useSheetControls(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) throw new Error('A sheet needs a SheetModal around it.');
  return controls;
}

/** Closes the sheet that the caller is in, without asking. */
export const useCloseSheet = () => useSheetControls().close;

export const useIsInSheet = () => use(SheetContext) !== null;
