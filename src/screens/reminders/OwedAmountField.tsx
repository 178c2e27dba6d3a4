import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatCents, readTypedAmount } from '../../../core/money';
import { halfOf } from '../../../core/reminders/shares';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { AmountField } from '../../components/forms/AmountField';
import { useCramped } from '../../hooks/look/useCramped';
import { BeyondCharge } from './BeyondCharge';
import type { ReminderValues } from './reminderForm';

/** Beside a longer one, the typed amount would have no room. */
const LONGEST_BESIDE = '$9,999.99'.length;

interface OwedAmountFieldProps {
  control: Control<ReminderValues>;
  fullCents: number;
  pending: boolean;
  refund: boolean;
}

export function OwedAmountField({ control, fullCents, pending, refund }: OwedAmountFieldProps): ReactElement {
  const {
    field: { ref, value: typed, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const { value: half, onChange: setHalf } = useController({ control, name: 'half' }).field;
  const full = formatCents(fullCents);
  const untypedCents = half && !refund ? halfOf(fullCents) : fullCents;
  const { cents = untypedCents } = readTypedAmount(typed ?? '');
  const roomy = !useCramped() && full.length <= LONGEST_BESIDE;
  const halved = cents === halfOf(fullCents);

  function follow(): void {
    setHalf(!halved);
    onChange(null);
  }

  return (
    <>
      <AmountField
        ref={ref}
        label="Amount"
        optional={fullCents > 0}
        value={typed ?? formatCents(untypedCents)}
        placeholder={formatCents(untypedCents)}
        onChangeText={onChange}
        error={error?.message}
        hint={pending && fullCents > 0 && !typed ? 'If a tip changes the charge, this follows it.' : undefined}
        suffix={
          halfOf(fullCents) > 0 && (
            <>
              {roomy && cents < fullCents && (
                <Words variant="small" tone="secondary">
                  of {full}
                </Words>
              )}
              {!refund && (
                <TextLink
                  label={halved ? 'All' : 'Half'}
                  aria-label={halved ? `All of ${full}` : 'Half'}
                  onPress={follow}
                  style={styles.shortcut}
                />
              )}
            </>
          )
        }
      />
      <BeyondCharge cents={cents} fullCents={fullCents} />
    </>
  );
}

const styles = StyleSheet.create({ shortcut: { justifyContent: 'flex-end' } });
