import { createContext, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { watchConnection } from '../services/connection';
import { SessionKeeper } from '../services/sessionKeeper';

export const SessionKeeperContext = createContext<SessionKeeper | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [keeper] = useState(() => new SessionKeeper());
  useEffect(watchConnection, []);
  useEffect(() => keeper.followOtherTabs(), [keeper]);
  useEffect(() => {
    void keeper.resume();
    return () => keeper.suspend();
  }, [keeper]);
  return <SessionKeeperContext value={keeper}>{children}</SessionKeeperContext>;
}
