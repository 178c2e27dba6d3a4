import type { ReactElement } from 'react';
import { LookProviders } from './src/contexts/LookProviders';
import { SessionProvider } from './src/contexts/SessionProvider';
import { SessionSwitch } from './src/navigation/SessionSwitch';

export function App(): ReactElement {
  return (
    <LookProviders>
      <SessionProvider>
        <SessionSwitch />
      </SessionProvider>
    </LookProviders>
  );
}
