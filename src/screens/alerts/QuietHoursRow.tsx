import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuietHours } from '../../../core/alerts/api';
import { clockWords } from '../../../core/dayWords';
import { SwitchRow } from '../../components/common/SettingRows';
import { FormError } from '../../components/forms/FormError';
import { TimeField } from '../../components/forms/PickerFields';
import { SPACE } from '../../constants/tokens';

const OVERNIGHT: QuietHours = { start: '22:00', end: '07:00' };

interface QuietHoursRowProps {
  hours: QuietHours | null;
  disabled: boolean;
  onChange: (hours: QuietHours | null) => void;
}

export function QuietHoursRow({ hours, disabled, onChange }: QuietHoursRowProps): ReactElement {
  const [lastHours, setLastHours] = useState(OVERNIGHT);
  return (
    <SwitchRow
      icon="moon-outline"
      label="Quiet hours"
      hint={hours ? `No sound ${clockWords(hours.start)} to ${clockWords(hours.end)}` : 'Alerts arrive without sound'}
      disabled={disabled}
      value={hours !== null}
      onChange={(on) => {
        if (hours) setLastHours(hours);
        onChange(on ? lastHours : null);
      }}
    >
      {hours && !disabled && <Times hours={hours} onChange={onChange} />}
    </SwitchRow>
  );
}

function Times({ hours, onChange }: { hours: QuietHours; onChange: (hours: QuietHours) => void }): ReactElement {
  const [unfinished, setUnfinished] = useState<QuietHours | null>(null);
  const { start, end } = unfinished ?? hours;

  function choose(next: QuietHours): void {
    const whole = next.start && next.end && next.start !== next.end;
    setUnfinished(whole ? null : next);
    if (whole) onChange(next);
  }

  return (
    <>
      <View style={styles.times}>
        <View style={styles.time}>
          <TimeField label="From" value={start} onChange={(time) => choose({ start: time, end })} />
        </View>
        <View style={styles.time}>
          <TimeField label="Until" value={end} onChange={(time) => choose({ start, end: time })} />
        </View>
      </View>
      <FormError message={unfinished && 'Choose two different times.'} />
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm, paddingBottom: SPACE.sm },
  time: { flexGrow: 1, flexBasis: 145 },
});
