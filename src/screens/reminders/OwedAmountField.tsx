import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { formatCents, readTypedAmount } from '../../../core/money';
import { halfOf } from '../../../core/reminders/reminders';
import { TextLink } from '../../components/common/TextLink';
import { Words } from '../../components/common/Words';
import { AmountField } from '../../components/forms/AmountField';
import { useCramped } from '../../hooks/look/useCramped';
import type { ReminderValues } from './reminderForm';

/** Beside a longer one, the typed amount would have no room. */
const LONGEST_BESIDE = '$9,999.99'.length;

interface OwedAmountFieldProps {
  control: Control<ReminderValues>;
  fullCents: number;
  pending: boolean;
}

export function OwedAmountField({ control, fullCents, pending }: OwedAmountFieldProps): ReactElement {
  const {
    field: { ref, value: typed, onChange },
    fieldState: { error },
  } = useController({ control, name: 'amount' });
  const full = formatCents(fullCents);
  const halfCents = halfOf(fullCents);
  const { cents = fullCents } = readTypedAmount(typed ?? '');
  const roomy = !useCramped() && full.length <= LONGEST_BESIDE;
  const shortcut =
    cents === halfCents
      ? { label: 'All', 'aria-label': `All of ${full}`, onPress: () => onChange(null) }
      : { label: 'Half', onPress: () => onChange(formatCents(halfCents)) };

  return (
    <AmountField
      ref={ref}
      label="Amount"
      optional={fullCents > 0}
      value={typed ?? full}
      placeholder={full}
      onChangeText={onChange}
      error={error?.message}
      hint={pending && fullCents > 0 && !typed ? 'If a tip changes the charge, this follows it.' : undefined}
      suffix={
        halfCents > 0 && (
          <>
            {roomy && cents < fullCents && (
              <Words variant="small" tone="secondary">
                of {full}
              </Words>
            )}
            <TextLink {...shortcut} style={styles.shortcut} />
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ shortcut: { justifyContent: 'flex-end' } });
