import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import type { MemberScope } from '../services/memberScope';

export const MemberScopeContext = createContext<MemberScope | null>(null);

export function MemberProvider({ scope, children }: { scope: MemberScope; children: ReactNode }): ReactElement {
  return (
    <MemberScopeContext value={scope}>
      <QueryClientProvider client={scope.queries}>{children}</QueryClientProvider>
    </MemberScopeContext>
  );
}
