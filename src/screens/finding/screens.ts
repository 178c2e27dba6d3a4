export { FoundBills } from './FoundBills';
