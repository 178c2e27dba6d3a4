import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function Support(): ReactElement {
  return <StackPage title="Support" />;
}
