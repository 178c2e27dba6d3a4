import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function StaffThread(): ReactElement {
  return <StackPage title="Conversation" />;
}
