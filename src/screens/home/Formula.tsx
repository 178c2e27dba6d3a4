import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function Formula(): ReactElement {
  return <StackPage modal title="Formula" />;
}
