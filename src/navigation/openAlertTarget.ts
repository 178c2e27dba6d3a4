import { StackActions } from '@react-navigation/native';
import type { AlertTarget } from '../types/alerts';
import { navigationRef } from './navigationRef';
import type { RootRoutes } from './types';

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
  const inTabs = target === 'home' || 'list' in target;
  if (!navigationRef.getRootState()?.routeNames.includes(inTabs ? 'Tabs' : 'TransactionDetail')) return;
  if (target === 'home') {
    return navigationRef.navigate('Tabs', { screen: 'HomeTab', params: { screen: 'Home', pop: true } }, { pop: true });
  }
  if ('list' in target) {
    const inbox = { screen: 'InboxTab', params: { screen: 'Inbox', params: { filter: target.list } } } as const;
    return navigationRef.navigate('Tabs', inbox, { pop: true });
  }
  if ('billId' in target) return push('BillPage', 'billId', target.billId);
  push('TransactionDetail', 'id', target.transactionId);
}

/** On top of whatever is open, so that nothing typed there is lost. */
function push<Page extends keyof RootRoutes>(page: Page, param: keyof RootRoutes[Page] & string, id: string): void {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  if (name === page && (params as Record<string, unknown>)[param] === id) return;
  navigationRef.dispatch(StackActions.push(page, { [param]: id }));
}
