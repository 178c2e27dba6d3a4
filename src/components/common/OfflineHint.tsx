import type { ReactElement } from 'react';
import { useOnline } from '../../hooks/data/useOnline';
import { Words } from './Words';

/** Says why the controls beside it are off, as in `doing="Sending"`. It draws nothing while online. */
export function OfflineHint({ doing }: { doing: string }): ReactElement | null {
  return useOnline() ? null : (
    <Words variant="small" tone="secondary" align="center">
      {`${doing} needs a connection.`}
    </Words>
  );
}
