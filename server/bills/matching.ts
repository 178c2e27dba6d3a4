export { billPaidBy } from './reading';
