import type { ComponentProps, ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { Words } from '../../components/common/Words';

/** A list row whose subtitle is never cut off, since it holds dates and counts. */
export function DetailRow({ subtitle, ...row }: ComponentProps<typeof ListRow> & { subtitle?: string }): ReactElement {
  const details = subtitle && (
    <Words variant="caption" tone="secondary">
      {subtitle}
    </Words>
  );
  return <ListRow {...row} subtitle={details || null} />;
}
