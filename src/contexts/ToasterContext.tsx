import {
  createContext,
  type ReactElement,
  type ReactNode,
  startTransition,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastBar, type ToastMessage } from '../components/modals/ToastBar';
import { COLUMN, SPACE } from '../constants/tokens';
import { announce } from '../utils/announce';

interface Toaster {
  showToast: (toast: ToastMessage) => void;
  /** How much of the screen's foot the page in view needs kept clear. */
  setClearance: (height: number) => void;
  /** Says that something lies over the toasts, until the returned function is called. */
  cover: () => () => void;
}

export const ToasterContext = createContext<Toaster>({ showToast() {}, setClearance() {}, cover: () => () => {} });
export const ToastsCoveredContext = createContext(false);

interface ToasterProps {
  /** Toasts that the member did not cause. They sit above the one that answers a tap, and never take its place. */
  news?: ReactNode;
  children: ReactNode;
}

export function ToasterProvider({ news, children }: ToasterProps): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [clearance, setClearance] = useState(0);
  const [covers, setCovers] = useState(0);
  const dismiss = useCallback(() => setToast(null), []);
  const toaster = useMemo<Toaster>(
    () => ({
      showToast(next) {
        // What the tap changed is drawn first.
        startTransition(() => setToast({ ...next }));
        announce(next.message);
      },
      setClearance,
      cover() {
        setCovers((count) => count + 1);
        return () => setCovers((count) => count - 1);
      },
    }),
    [],
  );

  return (
    <ToasterContext value={toaster}>
      {children}
      <View style={[COLUMN, styles.stage, { bottom: clearance + SPACE.sm }]}>
        <ToastsCoveredContext value={covers > 0}>{news}</ToastsCoveredContext>
        {toast && (
          <View role="region" aria-label="Latest message">
            <ToastBar toast={toast} onDismiss={dismiss} />
          </View>
        )}
      </View>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({ stage: { position: 'absolute', gap: SPACE.sm, paddingHorizontal: SPACE.sm } });
