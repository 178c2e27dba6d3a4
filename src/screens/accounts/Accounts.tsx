import type { ReactElement } from 'react';
import { TabPage } from '../../components/common/TabPage';

export function Accounts(): ReactElement {
  return <TabPage title="Accounts" />;
}
