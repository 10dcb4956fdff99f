import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastView, type ToastContent } from '@/components/ui/toast-view';

type ToastOptions = {
  /** Adds an "Annuler" button. */
  onUndo?: () => void;
  /** Follows a toast that offers Undo instead of replacing it. */
  waitsForUndo?: boolean;
} & ToastContent;

type ToastApi = {
  showToast: (options: ToastOptions) => void;
  /** Shows toasts `height` points higher, until the returned function is called. */
  raiseToasts: (height: number) => () => void;
};

const MESSAGE_DURATION_MS = 3500;
export const UNDO_DURATION_MS = 6000;

const ToastContext = createContext<ToastApi | null>(null);

/** Shows one toast at a time above the screens. An open modal covers it: inside a sheet, use `Notice`. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts, setToasts] = useState<ToastOptions[]>([]);
  const toast = toasts.at(0);
  const [extraOffset, setExtraOffset] = useState(0);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToasts((queue) => queue.slice(1)),
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const api = useMemo<ToastApi>(
    () => ({
      showToast: (options) =>
        setToasts(([current]) =>
          options.waitsForUndo && current?.onUndo ? [current, { ...options }] : [{ ...options }],
        ),
      raiseToasts(height) {
        setExtraOffset((offset) => offset + height);
        return () => setExtraOffset((offset) => offset - height);
      },
    }),
    [],
  );

  function undoAction(): void {
    setToasts((queue) => queue.slice(1));
    toast?.onUndo?.();
  }

  return (
    <ToastContext value={api}>
      {children}
      {toast && (
        <ToastView
          key={toast.message}
          {...toast}
          extraOffset={extraOffset}
          onUndo={toast.onUndo && undoAction}
        />
      )}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) throw new Error('useToast must be called inside ToastProvider');
  return api;
}
