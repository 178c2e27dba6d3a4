import { StackActions } from '@react-navigation/native';
import type { AlertTarget } from '../types/alerts';
import { navigationRef } from './navigationRef';

/** From a cold start, it waits for the screens. */
export function openAlertTarget(target: AlertTarget): void {
  if (!target) return;
  if (navigationRef.isReady()) return open(target);
  const openOnce = (): void => {
    navigationRef.removeListener('ready', openOnce);
    open(target);
  };
  navigationRef.addListener('ready', openOnce);
}

function open(target: NonNullable<AlertTarget>): void {
  // The tabs are missing during Onboarding, and every screen once the sign-in has ended.
  if (!navigationRef.getRootState()?.routeNames.includes('list' in target ? 'Tabs' : 'TransactionDetail')) return;
  if ('list' in target) {
    const inbox = { screen: 'InboxTab', params: { screen: 'Inbox', params: { filter: target.list } } } as const;
    return navigationRef.navigate('Tabs', inbox, { pop: true });
  }
  const route = navigationRef.getCurrentRoute();
  if (route?.name === 'TransactionDetail' && route.params.id === target.transactionId) return;
  // On top of whatever is open, so that nothing typed there is lost.
  navigationRef.dispatch(StackActions.push('TransactionDetail', { id: target.transactionId }));
}
