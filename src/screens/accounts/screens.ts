export { Accounts } from './Accounts';
export { LinkAccount } from './LinkAccount';
export { ConfirmAccounts } from './NewAccounts';
export { PracticeBank } from './PracticeBank';
