import type { ReactElement } from 'react';
import { LoadingView } from '../../components/common/PageStates';

export function ImportStatement(): ReactElement {
  return <LoadingView />;
}
