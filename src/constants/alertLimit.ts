import { Platform } from 'react-native';

/** No push service is used, so nothing can wake a closed app. */
export const CLOSED_APP_LIMIT =
  Platform.OS === 'web'
    ? 'Alerts reach this browser while the app is open in a tab, and any you miss will wait for you.'
    : 'While the app is closed, your phone decides when to check, so an alert can take a few hours to reach you.';
