import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function Bills(): ReactElement {
  return <StackPage title="Bills" />;
}
