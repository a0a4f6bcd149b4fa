import { createContext, type PropsWithChildren, use, useState } from 'react';
import type { Action } from '../Button';

export interface Toast {
  title: string;
  detail?: string;
  /** A warning beside the title, such as "early". */
  mark?: string;
  isError?: boolean;
  /** Its time starts only when the sheet that opened with it has closed. */
  waitsForSheet?: boolean;
  /** Buttons beside the title. */
  actions?: Action[];
  /** Lines of chips under the title. */
  chipRows?: Action[][];
}

interface Toasts {
  /** Replaces the toast on show. */
  show(toast: Toast): void;
  hide(): void;
  /** Raises toasts by this many points, to clear something docked above the tab bar. */
  setLift(lift: number): void;
}

const ToastsContext = createContext<Toasts | null>(null);

export const ShownToastContext = createContext({ toast: null as Toast | null, lift: 0 });

export function useToasts(): Toasts {
  const toasts = use(ToastsContext);
  if (!toasts) throw new Error('useToasts needs a ToastProvider above it.');
  return toasts;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, show] = useState<Toast | null>(null);
  const [lift, setLift] = useState(0);
  return (
    <ToastsContext value={{ show, hide: () => show(null), setLift }}>
      <ShownToastContext value={{ toast, lift }}>{children}</ShownToastContext>
    </ToastsContext>
  );
}
