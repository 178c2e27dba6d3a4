import { type ComponentProps, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/common/Chips';
import { SPACE } from '../../constants/tokens';
import { LARGEST_TAB_SCALE } from '../../constants/typography';
import { useLowWindow } from '../../hooks/look/useCramped';
import type { InboxFilter } from '../../navigation/types';
import { SearchBar } from './SearchBar';

interface ControlsProps extends ComponentProps<typeof SearchBar> {
  filter: InboxFilter;
  onShow: (filter: InboxFilter) => void;
  searchable: boolean;
}

const FILTERS: { value: InboxFilter; label: string }[] = [
  { value: 'toReview', label: 'To review' },
  { value: 'reviewed', label: 'Reviewed' },
  { value: 'reminders', label: 'Reminders' },
];

/** The filters and the search field. A review does not redraw them. */
export const Controls = memo(function Controls({ filter, onShow, searchable, ...search }: ControlsProps) {
  const low = useLowWindow();
  return (
    <View style={[styles.controls, low && styles.inLine]}>
      <ChipGroup label="Show" options={FILTERS} value={filter} onChange={onShow} largestScale={LARGEST_TAB_SCALE} />
      {searchable && <SearchBar {...search} />}
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, paddingBottom: SPACE.sm },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingTop: SPACE.sm },
});
