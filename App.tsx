import type { ReactElement } from 'react';
import { LookProviders } from './src/contexts/LookProviders';
import { RootNavigator } from './src/navigation/RootNavigator';

export function App(): ReactElement {
  return (
    <LookProviders>
      <RootNavigator signedIn />
    </LookProviders>
  );
}
