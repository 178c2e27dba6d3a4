import type { ReactElement } from 'react';
import { TabPage } from '../../components/common/TabPage';

export function Settings(): ReactElement {
  return <TabPage title="Settings" />;
}
