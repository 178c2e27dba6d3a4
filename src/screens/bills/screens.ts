export { BillEditor } from './BillEditor';
export { Bills } from './Bills';
