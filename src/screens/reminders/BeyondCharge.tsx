import type { ReactElement } from 'react';
import { formatCents } from '../../../core/money';
import { Notice } from '../../components/common/Notice';

/** A slip of the thumb is likelier than a debt above the charge, but the member may mean it. */
export function BeyondCharge({ cents, fullCents }: { cents: number; fullCents: number }): ReactElement | null {
  if (cents <= fullCents || fullCents === 0) return null;
  const more = formatCents(cents - fullCents);
  return (
    <Notice message={`That’s ${more} more than the ${formatCents(fullCents)} charge. If that’s right, go ahead.`} />
  );
}
