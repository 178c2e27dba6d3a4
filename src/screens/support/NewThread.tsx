import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function NewThread(): ReactElement {
  return <StackPage modal title="New message" />;
}
