import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastView, type ToastContent } from '@/components/ui/toast-view';

type ToastOptions = {
  /** Adds an "Annuler" button. */
  onUndo?: () => void;
  /** Called once when the toast times out or is replaced, and never after Undo. */
  onExpire?: () => void;
} & ToastContent;

type ToastApi = {
  showToast: (options: ToastOptions) => void;
};

const MESSAGE_DURATION_MS = 3500;
export const UNDO_DURATION_MS = 6000;

const ToastContext = createContext<ToastApi | null>(null);

/** Shows one toast at a time above the screens. An open modal covers it: inside a sheet, use `Notice`. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  // The ref settles each toast exactly once, even when two are shown before a render.
  const activeToastRef = useRef<ToastOptions | null>(null);

  const replaceToast = useCallback(
    (nextToast: ToastOptions | null, callbackName: 'onUndo' | 'onExpire'): void => {
      const previousToast = activeToastRef.current;
      activeToastRef.current = nextToast;
      setToast(nextToast);
      previousToast?.[callbackName]?.();
    },
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => replaceToast(null, 'onExpire'),
      toast.onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, replaceToast]);

  const api = useMemo<ToastApi>(
    () => ({ showToast: (options) => replaceToast({ ...options }, 'onExpire') }),
    [replaceToast],
  );

  return (
    <ToastContext value={api}>
      {children}
      {toast && (
        <ToastView
          key={toast.message}
          {...toast}
          onUndo={toast.onUndo && (() => replaceToast(null, 'onUndo'))}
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
