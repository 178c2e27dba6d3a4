export { BillEditor } from './BillEditor';
export { BillPage } from './BillPage';
export { Bills } from './Bills';
