import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/palettes';
import { CORNER, SPACE } from '../../constants/tokens';
import { useCramped } from '../../hooks/look/useCramped';
import { Icon, IconDisc } from './Icon';
import { SwitchFace } from './SwitchFace';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface RowWording {
  icon: IconName;
  label: string;
  hint?: string;
  disabled?: boolean;
  /** The colour of the disc. */
  tone?: Tone;
}

interface RowExtras {
  /** Shown under the row, above the next rule: chips, a field or an error. */
  children?: ReactNode;
}

const Wording = memo(function Wording({ icon, label, hint, disabled, tone }: RowWording) {
  const cramped = useCramped();
  return (
    <>
      {!cramped && <IconDisc name={icon} size={32} tone={disabled ? 'secondary' : tone} />}
      <View style={styles.wording}>
        <Words variant="label" tone={disabled ? 'secondary' : 'text'}>
          {label}
        </Words>
        {hint ? (
          <Words variant="caption" tone="secondary">
            {hint}
          </Words>
        ) : null}
      </View>
    </>
  );
});

const spoken = ({ label, hint }: RowWording): string => (hint ? `${label}, ${hint}` : label);

const Beneath = ({ children }: RowExtras): ReactNode =>
  children ? <View style={styles.beneath}>{children}</View> : null;

/** A setting with a control of its own, such as a small field, at the right. */
export function SettingRow({
  trailing,
  children,
  ...wording
}: RowWording & RowExtras & { trailing?: ReactNode }): ReactElement {
  return (
    <View>
      <View style={[styles.row, styles.wrapping]}>
        <Wording {...wording} />
        {trailing}
      </View>
      <Beneath>{children}</Beneath>
    </View>
  );
}

interface SwitchRowProps extends RowWording, RowExtras {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, children, ...wording }: SwitchRowProps): ReactElement {
  return (
    <View>
      <Tappable
        role="switch"
        aria-label={spoken(wording)}
        aria-checked={value}
        disabled={wording.disabled}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Wording {...wording} />
        <SwitchFace on={value} disabled={wording.disabled} />
      </Tappable>
      <Beneath>{children}</Beneath>
    </View>
  );
}

interface LinkRowProps extends RowWording {
  onPress: () => void;
  /** False for a row that acts at once and opens nothing. */
  chevron?: boolean;
}

export function LinkRow({ onPress, chevron = true, ...wording }: LinkRowProps): ReactElement {
  return (
    <Tappable aria-label={spoken(wording)} disabled={wording.disabled} onPress={onPress} style={styles.row}>
      <Wording {...wording} />
      {chevron && <Icon name="chevron-forward" size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
  },
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  wording: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  beneath: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
