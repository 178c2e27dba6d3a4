import type { ReactElement } from 'react';
import { TabPage } from '../../components/common/TabPage';

export function Welcome(): ReactElement {
  return <TabPage title="Mindful Budgeting" />;
}
