export { Inbox } from './Inbox';
export { TransactionDetail } from './TransactionDetail';
