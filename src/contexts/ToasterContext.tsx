import {
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { ToastBar, type ToastMessage } from '../components/modals/ToastBar';
import { ToastStage } from '../components/modals/ToastStage';
import { announce } from '../utils/announce';

interface Toaster {
  showToast: (toast: ToastMessage) => void;
  /** How much of the screen's foot the page in view needs kept clear. */
  setClearance: (height: number) => void;
  /** Keeps toasts off one part of the page, until the returned function is called. */
  keepClear: (part: View) => () => void;
}

export const ToasterContext = createContext<Toaster>({ showToast() {}, setClearance() {}, keepClear: () => () => {} });

interface ToasterProps {
  /** Toasts that the member did not cause. They sit above the one that answers a tap, and never take its place. */
  news?: ReactNode;
  children: ReactNode;
}

export function ToasterProvider({ news, children }: ToasterProps): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [clearance, setClearance] = useState(0);
  const [keptClear, setKeptClear] = useState<View | null>(null);
  const dismiss = useCallback(() => setToast(null), []);
  const toaster = useMemo<Toaster>(
    () => ({
      showToast(next) {
        // What the tap changed is drawn first.
        startTransition(() => setToast({ ...next }));
        announce(next.message);
      },
      setClearance,
      keepClear(part) {
        setKeptClear(part);
        return () => setKeptClear((kept) => (kept === part ? null : kept));
      },
    }),
    [],
  );

  return (
    <ToasterContext value={toaster}>
      {children}
      <ToastStage clearance={clearance} keptClear={keptClear}>
        {news}
        {toast && (
          <View role="region" aria-label="Latest message">
            <ToastBar toast={toast} onDismiss={dismiss} />
          </View>
        )}
      </ToastStage>
    </ToasterContext>
  );
}
