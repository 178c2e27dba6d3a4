import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../../core/money';
import { Amount } from '../../components/common/Amount';
import { IconDisc } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { SwitchFace } from '../../components/common/SwitchFace';
import { Tappable } from '../../components/common/Tappable';
import { Words } from '../../components/common/Words';
import { AmountField } from '../../components/forms/AmountField';
import { FormError } from '../../components/forms/FormError';
import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { DISC_SIZE, PersonDisc } from './PersonDisc';
import type { ReminderValues } from './reminderForm';

interface OwnShareRowProps {
  control: Control<ReminderValues>;
  cents: number;
  /** With typed amounts it is whatever is left, so there is nothing to switch. */
  evenly: boolean;
}

export function OwnShareRow({ control, cents, evenly }: OwnShareRowProps): ReactElement {
  const { value: included, onChange } = useController({ control, name: 'includeMe' }).field;
  const parts = (
    <>
      <IconDisc name="person-outline" size={DISC_SIZE} tone="secondary" />
      <Words weight="medium" style={styles.name}>
        Your share
      </Words>
      <Amount variant="small" weight="regular" tone="secondary" cents={cents} />
    </>
  );
  if (!evenly) return <View style={[styles.row, styles.own]}>{parts}</View>;
  return (
    <Tappable
      role="switch"
      aria-label={`Your share, ${formatCents(cents)}`}
      aria-checked={included}
      onPress={() => onChange(!included)}
      style={[styles.row, styles.own]}
    >
      {parts}
      <SwitchFace on={included} />
    </Tappable>
  );
}

interface PersonRowProps {
  control: Control<ReminderValues>;
  index: number;
  name: string;
  /** Without it, the amount is typed. */
  evenCents?: number;
  /** One who has paid something stays in the split. */
  onRemove?: () => void;
}

export function PersonRow({ control, index, name, evenCents, onRemove }: PersonRowProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `people.${index}.amount` });
  return (
    <View>
      <View style={styles.row}>
        <PersonDisc name={name} index={index} />
        <Words weight="medium" numberOfLines={2} style={styles.name}>
          {name}
        </Words>
        <View style={styles.trailing}>
          {evenCents === undefined ? (
            <AmountField
              small
              ref={ref}
              label={`${name}’s share`}
              value={value}
              onChangeText={onChange}
              error={error?.message}
            />
          ) : (
            <Amount cents={evenCents} />
          )}
          {onRemove ? (
            <IconButton icon="close" size={18} label={`Remove ${name}`} onPress={onRemove} />
          ) : (
            <View style={styles.spacer} />
          )}
        </View>
      </View>
      {error && (
        <View style={styles.error}>
          <FormError message={error.message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingLeft: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  own: { paddingRight: SPACE.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 56 },
  trailing: { flexDirection: 'row', alignItems: 'center' },
  spacer: { width: TOUCH_TARGET },
  error: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
});
