import type { ReactElement } from 'react';
import type { HostedPageProps } from './HostedPage.types';
import { PageElsewhere } from './PageElsewhere';

export function HostedPage({ title, url, onLeave }: HostedPageProps): ReactElement {
  const open = (): void => void window.open(url, '_blank', 'noopener,noreferrer');
  return <PageElsewhere title={title} place="tab" onOpen={open} onLeave={onLeave} />;
}
