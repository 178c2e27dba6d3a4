import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function BillEditor(): ReactElement {
  return <StackPage modal title="Bill" />;
}
