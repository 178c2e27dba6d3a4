import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function AlertPreferences(): ReactElement {
  return <StackPage title="Alerts" />;
}
