import { createContext, type PropsWithChildren, type ReactElement, useCallback, useMemo, useState } from 'react';
import { ToastBar, type ToastMessage } from '../components/modals/ToastBar';
import { announce } from '../utils/announce';

interface Toaster {
  showToast: (toast: ToastMessage) => void;
  /** How much of the screen's foot the page in view needs kept clear. */
  setClearance: (height: number) => void;
}

export const ToasterContext = createContext<Toaster>({ showToast() {}, setClearance() {} });

export function ToasterProvider({ children }: PropsWithChildren): ReactElement {
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [clearance, setClearance] = useState(0);
  const dismiss = useCallback(() => setToast(null), []);
  const toaster = useMemo<Toaster>(
    () => ({
      showToast(next) {
        setToast({ ...next });
        announce(next.message);
      },
      setClearance,
    }),
    [],
  );

  return (
    <ToasterContext value={toaster}>
      {children}
      {toast && <ToastBar toast={toast} clearance={clearance} onDismiss={dismiss} />}
    </ToasterContext>
  );
}
