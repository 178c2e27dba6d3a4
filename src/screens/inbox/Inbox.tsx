import type { ReactElement } from 'react';
import { TabPage } from '../../components/common/TabPage';

export function Inbox(): ReactElement {
  return <TabPage title="Inbox" />;
}
