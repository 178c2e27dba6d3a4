import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function LinkAccount(): ReactElement {
  return <StackPage modal title="Link account" />;
}
