export { NewThread } from './NewThread';
export { StaffConsole } from './StaffConsole';
export { StaffThread } from './StaffThread';
export { Support } from './Support';
export { SupportThread } from './SupportThread';
