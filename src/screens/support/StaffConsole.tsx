import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function StaffConsole(): ReactElement {
  return <StackPage title="Staff console" />;
}
