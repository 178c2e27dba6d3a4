import type { ReactElement } from 'react';
import { StackPage } from '../../components/common/StackPage';

export function Onboarding(): ReactElement {
  return <StackPage title="Getting started" />;
}
