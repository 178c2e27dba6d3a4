import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function SupportThread(): ReactElement {
  return <StackPage title="Conversation" />;
}
