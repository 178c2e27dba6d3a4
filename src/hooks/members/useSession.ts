import { use, useSyncExternalStore } from 'react';
import { MemberScopeContext } from '../../contexts/MemberProvider';
import { SessionKeeperContext } from '../../contexts/SessionProvider';
import type { MemberScope } from '../../services/memberScope';
import type { SessionKeeper, SessionState } from '../../services/sessionKeeper';

export function useSessionKeeper(): SessionKeeper {
  const keeper = use(SessionKeeperContext);
  if (!keeper) throw new Error('useSessionKeeper needs a SessionProvider above it.');
  return keeper;
}

export function useSession(): SessionState {
  const { state } = useSessionKeeper();
  return useSyncExternalStore(state.subscribe, state.get);
}

/** For hooks of the signed-in screens. */
export function useMemberScope(): MemberScope {
  const scope = use(MemberScopeContext);
  if (!scope) throw new Error('useMemberScope needs a signed-in member.');
  return scope;
}
