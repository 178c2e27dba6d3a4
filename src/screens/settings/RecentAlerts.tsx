import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function RecentAlerts(): ReactElement {
  return <StackPage title="Recent alerts" />;
}
