export { ImportStatement } from './ImportStatement';
export { KeptAccount } from './KeptAccount';
export { NewKeptAccount } from './NewKeptAccount';
