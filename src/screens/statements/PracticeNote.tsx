import type { ReactElement } from 'react';
import { Notice } from '../../components/common/Notice';
import { useSnapshot } from '../../hooks/data/useSnapshot';

/** For a member who is about to add their first account of their own. */
export function PracticeNote(): ReactElement | null {
  const practising = useSnapshot(({ institutions }) =>
    institutions.some(({ practice, retired }) => practice && !retired),
  );
  return practising ? (
    <Notice message="Practice money never mixes with yours, so your practice banks will stop counting." />
  ) : null;
}
