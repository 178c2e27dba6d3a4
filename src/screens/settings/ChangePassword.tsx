import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function ChangePassword(): ReactElement {
  return <StackPage title="Change password" />;
}
