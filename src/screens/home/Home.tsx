import type { ReactElement } from 'react';
import { TabPage } from '../../components/common/TabPage';

export function Home(): ReactElement {
  return <TabPage title="Home" />;
}
