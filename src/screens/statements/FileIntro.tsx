import type { ReactElement } from 'react';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Words } from '../../components/common/Words';

export function FileIntro({ takesDrops }: { takesDrops: boolean }): ReactElement {
  return (
    <>
      <Words level={2} variant="heading">
        Your own numbers, from your bank’s file
      </Words>
      <Words tone="secondary">It takes about two minutes, and we never see your bank password.</Words>
      <RowGroup inset={68}>
        <ListRow icon="globe-outline" title="Open your bank’s website" subtitle="Go to the account’s activity page" />
        <ListRow
          icon="download-outline"
          title="Download the activity"
          subtitle="As CSV, OFX, QFX or QBO. Three months shows your bills."
        />
        <ListRow
          icon="document-text-outline"
          title={takesDrops ? 'Choose it, or drop it here' : 'Choose it here'}
          subtitle="You’ll see what changes before anything is saved"
        />
      </RowGroup>
    </>
  );
}
