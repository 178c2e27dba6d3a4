export { BillEditor } from './BillEditor';
export { Bills } from './Bills';
export { BillEditor as BillPage } from './BillEditor';
