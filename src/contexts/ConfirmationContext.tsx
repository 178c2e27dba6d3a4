import { createContext, type PropsWithChildren, type ReactElement, useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { Confirmation, type ConfirmationRequest } from '../components/modals/Confirmation';

export type AskToConfirm = (request: ConfirmationRequest) => Promise<boolean>;

export const ConfirmationContext = createContext<AskToConfirm>(() => Promise.resolve(false));

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(null);

  const ask = useCallback<AskToConfirm>((next) => {
    settle.current?.(false);
    Keyboard.dismiss();
    setRequest(next);
    return new Promise((resolve) => {
      settle.current = resolve;
    });
  }, []);

  function answer(confirmed: boolean): void {
    setRequest(null);
    settle.current?.(confirmed);
  }

  return (
    <ConfirmationContext value={ask}>
      {children}
      {request && <Confirmation {...request} onAnswer={answer} />}
    </ConfirmationContext>
  );
}
