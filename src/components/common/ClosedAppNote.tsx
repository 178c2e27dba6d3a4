import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Words } from './Words';

/** No push service is used, so nothing can wake a closed app. */
export function ClosedAppNote(): ReactElement {
  return (
    <Words variant="caption" tone="secondary">
      {Platform.OS === 'web'
        ? 'Alerts reach this browser while the app is open in a tab, and any you miss will wait for you.'
        : 'While the app is closed, your phone decides when to check, so an alert can take a few hours to reach you.'}
    </Words>
  );
}
