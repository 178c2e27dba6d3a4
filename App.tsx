import type { ReactElement } from 'react';
import type { PushReceiver } from './core/alerts/pushChannel';
import { LookProviders } from './src/contexts/LookProviders';
import { SessionProvider } from './src/contexts/SessionProvider';
import { CrashNet } from './src/navigation/CrashNet';
import { SessionSwitch } from './src/navigation/SessionSwitch';
import { TroublePage } from './src/screens/trouble/TroublePage';
import { serverAddressProblem } from './src/services/serverAddress';

interface AppProps {
  /** In place of the one that reads the server's outbox. */
  pushReceiver?: PushReceiver;
}

export function App({ pushReceiver }: AppProps): ReactElement {
  const problem = serverAddressProblem();
  return (
    <LookProviders>
      {problem ? (
        <TroublePage icon="construct-outline" title="This app isn’t set up yet" message={problem} />
      ) : (
        <SessionProvider>
          <CrashNet>
            <SessionSwitch pushReceiver={pushReceiver} />
          </CrashNet>
        </SessionProvider>
      )}
    </LookProviders>
  );
}
