import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/common/Chips';
import { TextLink } from '../../components/common/TextLink';
import { SPACE } from '../../constants/tokens';
import { LARGEST_TAB_SCALE } from '../../constants/typography';
import type { InboxFilter } from '../../navigation/types';

interface ControlsProps {
  filter: InboxFilter;
  onShow: (filter: InboxFilter) => void;
  /** Starts selecting rows. */
  onSelect?: () => void;
}

const FILTERS: { value: InboxFilter; label: string }[] = [
  { value: 'toReview', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
  { value: 'reminders', label: 'Reminders' },
];

/** The filters and "Select", on one line. A review does not redraw them. */
export const Controls = memo(function Controls({ filter, onShow, onSelect }: ControlsProps) {
  return (
    <View style={styles.controls}>
      <ChipGroup label="Show" options={FILTERS} value={filter} onChange={onShow} largestScale={LARGEST_TAB_SCALE} />
      {onSelect && <TextLink label="Select" onPress={onSelect} style={styles.select} />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  select: { marginLeft: 'auto' },
});
