import { type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../../../core/accounts/api';
import { cardKey } from '../../../core/balance/formulaChoices';
import { formatCents } from '../../../core/money';
import { ChipGroup } from '../../components/common/Chips';
import { RowGroup } from '../../components/common/RowGroup';
import { SettingRow } from '../../components/common/SettingRows';
import { AmountField } from '../../components/forms/AmountField';
import { FormField } from '../../components/forms/FormField';
import { SPACE } from '../../constants/tokens';
import type { FormulaDraft } from '../../hooks/balance/useFormula';
import { useCramped } from '../../hooks/look/useCramped';

const WAYS = [
  { value: false, label: 'I pay it in full' },
  { value: true, label: 'I’m paying it down' },
];

export function CardPlans({ draft, cards }: { draft: FormulaDraft; cards: Account[] }): ReactElement {
  return (
    <RowGroup title="How you pay your cards">
      {cards.map((card) => (
        <CardPlan key={card.id} draft={draft} card={card} />
      ))}
    </RowGroup>
  );
}

function planWords({ carriedCents, balanceCents, balanceKnown }: Account, payingDown: boolean): string {
  if (!balanceKnown) return 'You can choose once its balance is known';
  if (!payingDown) return 'All that it owes counts';
  const carried = formatCents(Math.max(Math.min(carriedCents ?? balanceCents, balanceCents), 0));
  return `${carried} stays out. New spending and the payment count.`;
}

function CardPlan({ draft, card }: { draft: FormulaDraft; card: Account }): ReactElement {
  const { control } = draft.form;
  const cramped = useCramped();
  const name = `cards.${cardKey(card)}` as const;
  const { value = false, onChange } = useController({ control, name: `${name}.payingDown` }).field;
  return (
    <SettingRow icon="card-outline" label={card.name} hint={planWords(card, value)}>
      <ChipGroup
        fill
        label={`How you pay ${card.name}`}
        options={WAYS}
        value={value}
        onChange={onChange}
        disabled={!card.balanceKnown}
      />
      {value && (
        <View style={[styles.fields, !cramped && styles.sideBySide]}>
          <View style={!cramped && styles.payment}>
            <FormField as={AmountField} control={control} name={`${name}.payment`} label="Monthly payment" />
          </View>
          <View style={!cramped && styles.day}>
            <FormField
              control={control}
              name={`${name}.dueDay`}
              label="Due day"
              inputMode="numeric"
              placeholder="1 to 31"
            />
          </View>
        </View>
      )}
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACE.md, paddingBottom: SPACE.sm },
  sideBySide: { flexDirection: 'row' },
  payment: { flex: 3 },
  day: { flex: 2 },
});
