import type { ReactElement } from 'react';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';
import { DetailRow } from './DetailRow';

export function FileIntro({ takesDrops }: { takesDrops: boolean }): ReactElement {
  return (
    <>
      <Words level={2} variant="heading">
        Start from your bank’s file
      </Words>
      <Words tone="secondary">It takes about two minutes, and we never see your bank password.</Words>
      <RowGroup inset={68}>
        <DetailRow icon="globe-outline" title="Open your bank’s website" subtitle="Go to the account’s activity page" />
        <DetailRow
          icon="download-outline"
          title="Download the activity"
          subtitle="As CSV, OFX, QFX or QBO. With three months, we can find your bills"
        />
        <DetailRow
          icon="document-text-outline"
          title={takesDrops ? 'Choose it, or drop it here' : 'Choose it here'}
          subtitle="Nothing is saved until you’ve seen a preview"
        />
      </RowGroup>
    </>
  );
}
