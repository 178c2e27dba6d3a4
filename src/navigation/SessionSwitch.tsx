import type { ReactElement } from 'react';
import type { PushReceiver } from '../../core/alerts/pushChannel';
import { AlertToasts } from '../components/modals/AlertToasts';
import { ConfirmationProvider } from '../contexts/ConfirmationContext';
import { MemberProvider } from '../contexts/MemberProvider';
import { ToasterProvider } from '../contexts/ToasterContext';
import { useSession } from '../hooks/members/useSession';
import { RootNavigator } from './RootNavigator';

/** Each sign-in gets its own screens, toast and dialog, so that none of one member's is left for the next. */
export function SessionSwitch({ pushReceiver }: { pushReceiver?: PushReceiver }): ReactElement | null {
  const state = useSession();
  if (state.status === 'starting') return null;

  const screens = (
    <ConfirmationProvider>
      <ToasterProvider news={state.status === 'signedIn' && <AlertToasts receiver={pushReceiver} />}>
        <RootNavigator
          stage={state.status === 'signedOut' ? 'welcome' : state.session.onboarding ? 'onboarding' : 'tabs'}
        />
      </ToasterProvider>
    </ConfirmationProvider>
  );
  return state.status === 'signedOut' ? screens : <MemberProvider scope={state.scope}>{screens}</MemberProvider>;
}
