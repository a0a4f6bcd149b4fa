import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { StoreApi } from 'zustand/vanilla';

interface OpenSheet {
  id: string;
  /** Asks first if the sheet has changes. False when the user keeps it open. */
  requestClose(): Promise<boolean>;
}

export interface OverlayState {
  /** From the bottom one to the top one. */
  sheets: OpenSheet[];
  /** The heights of what is stacked at the bottom of the screen, which toasts stay above. */
  floors: Record<string, number>;
}

export const OverlayContext = createContext<StoreApi<OverlayState> | null>(null);

export function useOverlayStore(): StoreApi<OverlayState> {
  const store = use(OverlayContext);
  if (!store) throw new Error('This needs Overlays above it.');
  return store;
}

export const useTopSheet = () => useStore(useOverlayStore(), ({ sheets }) => sheets.at(-1));

/** Closes every sheet. False when the user chose to keep one that has changes. */
export function useCloseSheets(): () => Promise<boolean> {
  const store = useOverlayStore();
  return async () => {
    for (const sheet of [...store.getState().sheets].reverse()) {
      if (!(await sheet.requestClose())) return false;
    }
    return true;
  };
}
