export { AccountActivity, Visits } from './Activity';
export { Inbox } from './Inbox';
export { TransactionDetail } from './TransactionDetail';
