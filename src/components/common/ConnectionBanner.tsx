import type { ReactElement } from 'react';
import { countOf } from '../../../core/text';
import { useDismissRefusal, useQueueState } from '../../hooks/data/useChanges';
import { useOnline } from '../../hooks/data/useOnline';
import { useSnapshotLag } from '../../hooks/data/useSnapshot';
import { ageWords } from '../../utils/instantWords';
import { refusalWords } from '../../utils/refusalWords';
import { Notice } from './Notice';

/** For a page's `banner`: says when what is on screen is not what the server has, and when a change was refused. */
export function ConnectionBanner(): ReactElement {
  const online = useOnline();
  const { waiting, refused } = useQueueState();
  const { fetchedAt, lagging } = useSnapshotLag();
  const dismiss = useDismissRefusal();
  const [refusal] = refused;

  const age = fetchedAt ? `Last updated ${ageWords(fetchedAt)}.` : '';
  const unsent = (when: string): string =>
    waiting.length ? `${countOf(waiting.length, 'change')} will be sent ${when}.` : '';
  const lines = (when: string): string => [unsent(when), age].filter(Boolean).join('\n');

  return (
    <>
      {!online && (
        <Notice strip icon="cloud-offline-outline" title="You’re offline" message={lines('when you’re back online')} />
      )}
      {online && lagging && fetchedAt && (
        <Notice strip icon="time-outline" title="Still trying to update" message={lines('as soon as we can')} />
      )}
      {refusal && (
        <Notice strip {...refusalWords(refusal)} action={{ label: 'Dismiss', onPress: () => dismiss(refusal.key) }} />
      )}
    </>
  );
}
