import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function TransactionDetail(): ReactElement {
  return <StackPage title="Transaction" />;
}
