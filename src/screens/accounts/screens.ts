export { Accounts } from './Accounts';
export { LinkAccount } from './LinkAccount';
export { PracticeBank } from './PracticeBank';
