import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Account } from '../../../core/accounts/api';
import type { Instant } from '../../../core/api';
import { compareText } from '../../../core/text';
import { Icon } from '../../components/common/Icon';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { CORNER, SPACE } from '../../constants/tokens';
import { useOnline } from '../../hooks/data/useOnline';
import { useAddFile } from '../../hooks/statements/useAddFile';
import { instantWords, isOverADayOld } from '../../utils/instantWords';
import { Note } from './Note';

/** The age of the number. Where an account that is kept by hand is behind, it leads to adding a newer file. */
export function LastUpdated({ at, counted }: { at: Instant; counted: readonly Account[] }): ReactElement {
  const addFile = useAddFile();
  const online = useOnline();
  const text = `Last updated ${instantWords(at)}`;
  const behind = counted
    .filter(({ keptByHand, balanceAsOf }) => keptByHand && balanceAsOf && isOverADayOld(balanceAsOf))
    .sort((one, other) => compareText(one.balanceAsOf ?? '', other.balanceAsOf ?? ''));
  if (!behind.length || !online) return <Note icon="time-outline" tone="amber" text={text} />;
  return (
    <Tappable onPress={() => void addFile(behind.length === 1 ? behind[0]?.id : undefined)} style={styles.link}>
      <Note icon="time-outline" tone="amber" text={text} style={styles.note} />
      <Words variant="label" tone="blue">
        Add a file
      </Words>
      <Icon name="chevron-forward" size={14} tone="blue" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-start',
    columnGap: SPACE.xs,
    marginBottom: -SPACE.sm,
    borderRadius: CORNER.sm,
  },
  note: { flexGrow: 1, flexBasis: 160 },
});
